import type { HttpClient } from './httpClient';
import type { ClubInput } from './schema';
import type { QueryOf } from './types';

export function createClubsApi({ request }: HttpClient) {
  return {
    listNearbyClubs: (query: QueryOf<'listNearbyClubs'>, signal?: AbortSignal) =>
      request('get', '/clubs', { query, signal }),
    listClubPins: (query: QueryOf<'listClubPins'>, signal?: AbortSignal) =>
      request('get', '/clubs/pins', { query, signal }),
    searchClubs: (query: QueryOf<'searchClubs'>, signal?: AbortSignal) =>
      request('get', '/clubs/search', { query, signal }),
    listRecommendedClubs: (query: QueryOf<'listRecommendedClubs'>) =>
      request('get', '/recommended', { query }),
    listDuplicateClubs: (query: QueryOf<'listDuplicateClubs'>) =>
      request('get', '/clubs/duplicates', { query }),
    listSubmittedClubs: (cursor?: string) => request('get', '/me/clubs', { query: { cursor } }),
    listManagedClubs: () => request('get', '/me/managed-clubs'),
    getClub: (id: string) => request('get', '/clubs/{id}', { path: { id } }),
    createClub: (body: ClubInput) => request('post', '/clubs', { body }),
    updateClub: (id: string, body: ClubInput) =>
      request('put', '/clubs/{id}', { path: { id }, body }),
    recommendClub: (id: string) => request('post', '/clubs/{id}/recommendations', { path: { id } }),
  };
}
