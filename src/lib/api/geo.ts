import type { HttpClient } from './httpClient';
import type { QueryOf } from './types';

export function createGeoApi({ request }: HttpClient) {
  return {
    listHotspots: () => request('get', '/hotspots'),
    searchCities: (q: string, signal?: AbortSignal) =>
      request('get', '/geo/cities', { query: { q }, signal }),
    searchAddresses: (query: QueryOf<'searchAddresses'>, signal?: AbortSignal) =>
      request('get', '/geo/address', { query, signal }),
  };
}
