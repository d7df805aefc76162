import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { ApiError } from '@/lib/api/errors';
import { useConfirm } from '@/lib/hooks/useConfirm';
import { useWrite } from '@/lib/hooks/useWrite';
import { deleteDraft, getDraftImageUri, saveDraft, type PhotoDraft } from '@/lib/photos/drafts';
import { showPointsToast, showToast } from '@/lib/utils/toast';

import { PHOTO_DEPENDENT_KEYS } from './usePhotos';

export interface ActiveUpload {
  /** The fraction sent, from 0 to 1. */
  fraction: number;
  cancel: () => void;
}

/** By draft id. An upload continues after its screen closes, and the draft list then shows it. */
const useActiveUploadStore = create<Record<string, ActiveUpload | undefined>>(() => ({}));

export function useActiveUpload(draftId: string | undefined): ActiveUpload | undefined {
  return useActiveUploadStore((uploads) => (draftId ? uploads[draftId] : undefined));
}

interface UploadInput {
  draft: PhotoDraft;
  /** Stores the draft with this image first. Left out for a draft that is already stored. */
  imageUri?: string;
}

/** Uploads a draft, and deletes it only once the server has confirmed the photo. */
export function useUploadDraft() {
  const { api, files, crashReporter } = useServices();
  const { t } = useTranslation('photos');

  async function uploadDraft({ id, clubId, caption }: PhotoDraft) {
    const controller = new AbortController();
    const setProgress = (fraction: number) =>
      useActiveUploadStore.setState({ [id]: { fraction, cancel: () => controller.abort() } });

    setProgress(0);
    const uri = await getDraftImageUri(files, id);
    if (uri === null) {
      throw new ApiError('not_found', t('drafts.missingFile'));
    }
    return api.photos.uploadPhoto(
      { clubId, caption, file: await files.createUploadFile(uri) },
      { idempotencyKey: id, signal: controller.signal, onProgress: setProgress },
    );
  }

  return useWrite({
    write: ({ draft }: UploadInput) => uploadDraft(draft),
    invalidates: PHOTO_DEPENDENT_KEYS,
    // Runs before the offline check, so that a photo that is posted offline is kept too.
    onMutate: async ({ draft, imageUri }) => {
      if (imageUri !== undefined) {
        await saveDraft(files, draft, imageUri);
      }
    },
    onSuccess: ({ pointsAwarded }, { draft }) => {
      deleteDraft(files, draft.id).catch(crashReporter.reportError);
      if (pointsAwarded > 0) {
        showPointsToast(pointsAwarded);
      } else {
        showToast('success', t('add.postedWithoutPoints'));
      }
    },
    onSettled: (_photo, _error, { draft }) =>
      useActiveUploadStore.setState({ [draft.id]: undefined }),
  });
}

/** Returns a function that asks for confirmation and then deletes a draft. It works offline. */
export function useDiscardDraft(): (draft: PhotoDraft) => Promise<void> {
  const { files, crashReporter } = useServices();
  const { t } = useTranslation(['photos', 'common']);
  const confirm = useConfirm();

  return async (draft) => {
    const isConfirmed = await confirm({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage', { name: draft.clubName }),
      confirmLabel: t('common:discard.confirm'),
    });
    if (isConfirmed) {
      await deleteDraft(files, draft.id).catch(crashReporter.reportError);
    }
  };
}

/** Null until the file has been located, and when it is missing. */
export function useDraftImageUri(draftId: string): string | null {
  const { files, crashReporter } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    getDraftImageUri(files, draftId).then(setUri, crashReporter.reportError);
  }, [files, crashReporter, draftId]);

  return uri;
}
