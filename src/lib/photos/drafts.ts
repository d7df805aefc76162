import type { FileStorage } from '@/lib/services/types';
import { createPersistedStore } from '@/lib/stores/createPersistedStore';

export interface PhotoDraft {
  /** Also the upload's idempotency key, so a retry after a lost response creates one photo. */
  id: string;
  clubId: string;
  clubName: string;
  caption: string;
}

/** The photos whose upload has started and not succeeded, newest first. */
export const usePhotoDraftStore = createPersistedStore<{ drafts: PhotoDraft[] }>(
  'photoDrafts',
  { drafts: [] },
  'account',
);

function getFileName(draftId: string): string {
  return `${draftId}.jpg`;
}

/** Adds `draft`, or replaces the draft with its id. The file is written first. */
export async function saveDraft(files: FileStorage, draft: PhotoDraft, imageUri: string) {
  await files.saveDraftFile(getFileName(draft.id), imageUri);
  usePhotoDraftStore.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
}

/** Resolves to null when the file is missing. */
export function getDraftImageUri(files: FileStorage, draftId: string): Promise<string | null> {
  return files.getDraftFileUri(getFileName(draftId));
}

export async function deleteDraft(files: FileStorage, draftId: string) {
  usePhotoDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter(({ id }) => id !== draftId),
  }));
  await files.deleteDraftFile(getFileName(draftId));
}
