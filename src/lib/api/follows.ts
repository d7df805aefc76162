import type { HttpClient } from './httpClient';

export function createFollowsApi({ request }: HttpClient) {
  return {
    listClubs: (cursor?: string) => request('get', '/follows', { query: { cursor } }),
    addClub: (clubId: string) => request('post', '/follows', { body: { clubId } }),
    removeClub: (clubId: string) => request('delete', '/follows/{clubId}', { path: { clubId } }),
  };
}
