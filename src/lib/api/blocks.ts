import type { HttpClient } from './httpClient';

export function createBlocksApi({ request }: HttpClient) {
  return {
    listBlocks: (cursor?: string) => request('get', '/blocks', { query: { cursor } }),
    addBlock: (userId: string) => request('post', '/blocks', { body: { userId } }),
    removeBlock: (userId: string) => request('delete', '/blocks/{userId}', { path: { userId } }),
  };
}
