import { createForm, type UploadFile } from './form';
import type { HttpClient } from './httpClient';
import type { UserInput } from './schema';

export function createUsersApi({ request, upload }: HttpClient) {
  return {
    getUser: () => request('get', '/me'),
    updateUser: (body: UserInput, token?: string) => request('patch', '/me', { body, token }),
    deleteUser: () => request('delete', '/me'),
    savePicture: (file: UploadFile) => upload('put', '/me/picture', createForm({ file })),
    deletePicture: () => request('delete', '/me/picture'),
    getActivity: () => request('get', '/me/activity'),
    exportUserData: () => request('get', '/me/export'),
  };
}
