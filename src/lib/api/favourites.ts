import type { HttpClient } from './httpClient';

export function createFavouritesApi({ request }: HttpClient) {
  return {
    listClubs: (cursor?: string) => request('get', '/favourites', { query: { cursor } }),
    addClub: (clubId: string) => request('post', '/favourites', { body: { clubId } }),
    removeClub: (clubId: string) => request('delete', '/favourites/{clubId}', { path: { clubId } }),
  };
}
