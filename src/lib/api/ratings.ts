import type { HttpClient } from './httpClient';
import type { RatingInput } from './schema';

export function createRatingsApi({ request }: HttpClient) {
  return {
    listClubRatings: (clubId: string, cursor?: string) =>
      request('get', '/clubs/{id}/ratings', { path: { id: clubId }, query: { cursor } }),
    listOwnRatings: (cursor?: string) => request('get', '/me/ratings', { query: { cursor } }),
    saveRating: (clubId: string, body: RatingInput) =>
      request('put', '/clubs/{id}/rating', { path: { id: clubId }, body }),
    deleteRating: (clubId: string) =>
      request('delete', '/clubs/{id}/rating', { path: { id: clubId } }),
  };
}
