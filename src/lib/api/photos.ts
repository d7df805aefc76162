import { createForm, type UploadFile } from './form';
import type { HttpClient } from './httpClient';
import type { UploadOptions } from './types';

export function createPhotosApi({ request, upload }: HttpClient) {
  return {
    listClubPhotos: (clubId: string, cursor?: string) =>
      request('get', '/clubs/{id}/photos', { path: { id: clubId }, query: { cursor } }),
    listOwnPhotos: (cursor?: string) => request('get', '/me/photos', { query: { cursor } }),
    uploadPhoto: (
      fields: { clubId: string; caption: string; file: UploadFile },
      options?: UploadOptions,
    ) => upload('post', '/photos', createForm(fields), options),
    deletePhoto: (id: string) => request('delete', '/photos/{id}', { path: { id } }),
  };
}
