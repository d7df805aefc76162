import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Club, Photo } from '@/lib/api/schema';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { useWrite } from '@/lib/hooks/useWrite';
import { clubKeys, CONTENT_DEPENDENT_KEYS, photoKeys, userKeys } from '@/lib/query/keys';
import { removePagedItems } from '@/lib/query/pagedCache';
import { showToast } from '@/lib/utils/toast';

/** A photo also changes its author's points. */
export const PHOTO_DEPENDENT_KEYS = [...CONTENT_DEPENDENT_KEYS, userKeys.all];

type PhotoReference = Pick<Photo, 'id' | 'clubId'>;

export function useClubPhotos(clubId: string) {
  const { api } = useServices();

  return usePagedQuery({
    queryKey: photoKeys.ofClub(clubId),
    fetchPage: (cursor) => api.photos.listClubPhotos(clubId, cursor),
  });
}

export function useOwnPhotos() {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return usePagedQuery({
    queryKey: photoKeys.own,
    fetchPage: (cursor) => api.photos.listOwnPhotos(cursor),
    enabled: isSignedIn,
  });
}

/** Returns a function that asks for confirmation and then deletes one of the user's photos. */
export function useDeletePhoto(): (photo: PhotoReference) => Promise<void> {
  const { api } = useServices();
  const { t } = useTranslation(['photos', 'common']);
  const queryClient = useQueryClient();
  const confirmWrite = useConfirmWrite();

  const { mutate } = useWrite({
    write: (photo: PhotoReference) => api.photos.deletePhoto(photo.id),
    invalidates: PHOTO_DEPENDENT_KEYS,
    onSuccess: (_, { id, clubId }) => {
      removePagedItems<Photo>(queryClient, photoKeys.all, (photo) => photo.id === id);
      queryClient.setQueryData<Club>(
        clubKeys.detail(clubId),
        (club) => club && { ...club, photos: club.photos.filter((photo) => photo.id !== id) },
      );
      showToast('success', t('delete.done'));
    },
  });

  return async (photo) => {
    const isConfirmed = await confirmWrite({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      mutate(photo);
    }
  };
}
