import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Club, Rating, RatingInput } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { useWrite } from '@/lib/hooks/useWrite';
import { clubKeys, ratingKeys, userKeys } from '@/lib/query/keys';
import { removePagedItems } from '@/lib/query/pagedCache';
import { showPointsToast, showToast } from '@/lib/utils/toast';

/** A rating changes the club's average wherever it is shown, and the author's points. */
const RATING_DEPENDENT_KEYS = [clubKeys.all, ratingKeys.all, userKeys.all];

export function useClubRatings(clubId: string) {
  const { api } = useServices();

  return usePagedQuery({
    queryKey: ratingKeys.ofClub(clubId),
    fetchPage: (cursor) => api.ratings.listClubRatings(clubId, cursor),
    // A closed screen receives no live updates, and the list must agree with the club's count.
    staleTime: 0,
  });
}

export function useOwnRatings() {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return usePagedQuery({
    queryKey: ratingKeys.own,
    fetchPage: (cursor) => api.ratings.listOwnRatings(cursor),
    enabled: isSignedIn,
  });
}

/** Loads the club past the cache, whose copy can be a guest's and so lack `ownRating`. */
export function useClubForRating(clubId: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: clubKeys.forRating(clubId),
    queryFn: () => api.clubs.getClub(clubId),
    gcTime: 0,
  });
}

export function useSaveRating(clubId: string) {
  const { api } = useServices();
  const { t } = useTranslation('ratings');

  return useWrite({
    write: (input: RatingInput) => api.ratings.saveRating(clubId, input),
    invalidates: RATING_DEPENDENT_KEYS,
    onSuccess: ({ pointsAwarded }) => {
      if (pointsAwarded > 0) {
        showPointsToast(pointsAwarded);
      } else {
        showToast('success', t('form.saved'));
      }
    },
  });
}

/** `deleteRating` asks first, and calls `onDeleted` once the user's rating of `club` is gone. */
export function useDeleteRating() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const confirmWrite = useConfirmWrite();
  const { t } = useTranslation(['ratings', 'common']);
  const { mutate, isPending } = useWrite({
    write: (clubId: string) => api.ratings.deleteRating(clubId),
    invalidates: RATING_DEPENDENT_KEYS,
    onSuccess: (_result, clubId) => {
      removePagedItems<Rating>(
        queryClient,
        ratingKeys.all,
        (rating) => rating.clubId === clubId && rating.author.id === user?.id,
      );
      showToast('success', t('delete.done'));
    },
  });

  async function deleteRating(club: Pick<Club, 'id' | 'name'>, onDeleted?: () => void) {
    const isConfirmed = await confirmWrite({
      title: t('delete.title'),
      message: t('delete.message', { name: club.name }),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      mutate(club.id, { onSuccess: () => onDeleted?.() });
    }
  }

  return { deleteRating, isPending };
}
