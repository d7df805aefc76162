import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { PublicUser } from '@/lib/api/schema';
import { useWrite } from '@/lib/hooks/useWrite';
import { clubKeys, moderationKeys, userKeys } from '@/lib/query/keys';
import { showToast } from '@/lib/utils/toast';

export function useClubManagers(clubId: string) {
  const { api } = useServices();

  return useQuery({
    queryKey: moderationKeys.managers(clubId),
    queryFn: () => api.moderation.listClubManagers(clubId),
    staleTime: 0,
  });
}

export function useRemoveClubManager(clubId: string) {
  const { api } = useServices();
  const { t } = useTranslation('moderation');

  return useWrite({
    write: (userId: string) => api.moderation.removeClubManager(clubId, userId),
    invalidates: [
      moderationKeys.managers(clubId),
      moderationKeys.queue('claims'),
      clubKeys.detail(clubId),
      clubKeys.managed,
      userKeys.profile,
    ],
    onSuccess: () => showToast('success', t('club.removed')),
  });
}

export function useSuspendUser(user: Pick<PublicUser, 'id' | 'displayName'>) {
  const { api } = useServices();
  const { t } = useTranslation('moderation');

  return useWrite({
    write: (reason: string) => api.moderation.suspendUser(user.id, reason),
    invalidates: [moderationKeys.queue('users'), moderationKeys.queue('reports')],
    onSuccess: () => showToast('success', t('suspension.done', { name: user.displayName })),
  });
}
