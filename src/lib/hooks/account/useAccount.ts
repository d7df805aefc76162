import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { User } from '@/lib/api/schema';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import { useWrite } from '@/lib/hooks/useWrite';
import { setCachedUser } from '@/lib/query/cachedUser';
import { invalidateKeys } from '@/lib/query/invalidateKeys';
import {
  AUTHOR_DEPENDENT_KEYS,
  clubKeys,
  moderationKeys,
  photoKeys,
  ratingKeys,
  userKeys,
} from '@/lib/query/keys';
import { showToast } from '@/lib/utils/toast';

const EXPORT_FILE_NAME = 'nightpin-data.json';
export const PROFILE_TAB_KEYS = [
  userKeys.all,
  clubKeys.favourites,
  ratingKeys.own,
  photoKeys.own,
  moderationKeys.counts,
];

interface ProfileInput {
  displayName: string;
  /** A picked file's URI replaces the picture, null removes it and undefined keeps it. */
  pictureUri: string | null | undefined;
}

/** Returns a function that refetches everything that the Profile tab shows. */
export function useRefreshProfile(): () => Promise<unknown> {
  const queryClient = useQueryClient();

  return () => invalidateKeys(queryClient, PROFILE_TAB_KEYS);
}

export function useSaveProfile(user: User) {
  const { api, files } = useServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation('profile');

  async function cacheUser(updatedUser: User) {
    await setCachedUser(queryClient, updatedUser);
    void invalidateKeys(queryClient, AUTHOR_DEPENDENT_KEYS);
  }

  async function savePicture(uri: string | null) {
    return uri === null
      ? api.users.deletePicture()
      : api.users.savePicture(await files.createUploadFile(uri));
  }

  return useWrite({
    write: async ({ displayName, pictureUri }: ProfileInput) => {
      if (displayName !== user.displayName) {
        await cacheUser(await api.users.updateUser({ displayName }));
      }
      if (pictureUri !== undefined) {
        await cacheUser(await savePicture(pictureUri));
      }
    },
    showsErrorInline: true,
    onSuccess: () => showToast('success', t('edit.saved')),
  });
}

export function useExportUserData() {
  const { api, sharing } = useServices();

  return useWrite({
    write: async () => {
      const userData = await api.users.exportUserData();
      await sharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(userData, null, 2));
    },
  });
}

/** `deleteAccount` asks for confirmation, deletes the account and ends its session. */
export function useDeleteAccount() {
  const { api } = useServices();
  const { endSession } = useSession();
  const confirmWrite = useConfirmWrite();
  const { t } = useTranslation(['settings', 'common']);
  const { mutate, isPending } = useWrite({
    write: () => api.users.deleteUser(),
    onSuccess: async () => {
      await endSession();
      showToast('success', t('deletion.done'));
    },
  });

  async function deleteAccount({ email }: User) {
    const isConfirmed = await confirmWrite({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email }),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { deleteAccount, isDeleting: isPending };
}
