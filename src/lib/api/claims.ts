import type { HttpClient } from './httpClient';
import type { ClaimInput } from './schema';

export function createClaimsApi({ request }: HttpClient) {
  return {
    listOwnClaims: (cursor?: string) => request('get', '/me/claims', { query: { cursor } }),
    createClaim: (body: ClaimInput) => request('post', '/claims', { body }),
  };
}
