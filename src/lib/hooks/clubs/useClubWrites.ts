import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ClubInput } from '@/lib/api/schema';
import { useWrite } from '@/lib/hooks/useWrite';
import {
  clubKeys,
  eventKeys,
  geoKeys,
  moderationKeys,
  photoKeys,
  ratingKeys,
  userKeys,
} from '@/lib/query/keys';
import { showToast } from '@/lib/utils/toast';

import { SUBMISSION_DEPENDENT_KEYS } from './useSubmissions';

/** Every query whose response embeds or counts clubs. */
const CLUB_DEPENDENT_KEYS = [
  clubKeys.all,
  eventKeys.all,
  geoKeys.hotspots,
  moderationKeys.all,
  photoKeys.own,
  ratingKeys.own,
  userKeys.all,
];

/** The first step of saving: it looks for similar clubs nearby, other than `editedClubId`. */
export function useDuplicateCheck(editedClubId: string | undefined) {
  const { api } = useServices();

  return useWrite({
    write: async ({ name, lat, lng }: ClubInput) => {
      const { items } = await api.clubs.listDuplicateClubs({ name, lat, lng });
      return items.filter((club) => club.id !== editedClubId);
    },
  });
}

export function useCreateClub() {
  const { api } = useServices();

  return useWrite({
    write: (input: ClubInput) => api.clubs.createClub(input),
    invalidates: [...SUBMISSION_DEPENDENT_KEYS, moderationKeys.all],
  });
}

export function useUpdateClub(clubId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation('clubForm');

  return useWrite({
    write: (input: ClubInput) => api.clubs.updateClub(clubId, input),
    invalidates: CLUB_DEPENDENT_KEYS,
    onSuccess: (club) => {
      queryClient.setQueryData(clubKeys.detail(clubId), club);
      showToast('success', t('edit.saved'));
    },
  });
}

export function useSetClubClosed(clubId: string) {
  const { api } = useServices();
  const { t } = useTranslation('moderation');

  return useWrite({
    write: (isClosed: boolean) =>
      isClosed ? api.moderation.closeClub(clubId) : api.moderation.reopenClub(clubId),
    invalidates: CLUB_DEPENDENT_KEYS,
    onSuccess: (_result, isClosed) =>
      showToast('success', t(isClosed ? 'club.closed' : 'club.reopened')),
  });
}
