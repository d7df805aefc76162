import type { HttpClient } from './httpClient';

export function createPointsApi({ request }: HttpClient) {
  return {
    listPointEntries: (cursor?: string) => request('get', '/me/points', { query: { cursor } }),
    getPointRules: () => request('get', '/points/rules'),
  };
}
