import type { FileStorage } from '@/lib/services/types';

const DRAFT_CACHE_NAME = 'preview.drafts';

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function getDraftPath(fileName: string): string {
  return `/drafts/${fileName}`;
}

/** Keeps drafts in Cache Storage, which a browser offers only on localhost or over HTTPS. */
export const files: FileStorage = {
  async getFileSize(uri) {
    const blob = await readBlob(uri);
    return blob.size;
  },

  createUploadFile: readBlob,

  async saveDraftFile(fileName, sourceUri) {
    const cache = await caches.open(DRAFT_CACHE_NAME);
    await cache.put(getDraftPath(fileName), new Response(await readBlob(sourceUri)));
  },

  async getDraftFileUri(fileName) {
    const cache = await caches.open(DRAFT_CACHE_NAME);
    const response = await cache.match(getDraftPath(fileName));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async deleteDraftFile(fileName) {
    const cache = await caches.open(DRAFT_CACHE_NAME);
    await cache.delete(getDraftPath(fileName));
  },

  async deleteAccountFiles() {
    await caches.delete(DRAFT_CACHE_NAME);
  },
};
