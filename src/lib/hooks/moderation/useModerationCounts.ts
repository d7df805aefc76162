import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { moderationKeys } from '@/lib/query/keys';

/** The numbers of open clubs, claims and reports. It sends no request unless the user moderates. */
export function useModerationCounts() {
  const { api } = useServices();
  const isModerator = useCurrentUser()?.role === 'moderator';

  return useQuery({
    queryKey: moderationKeys.counts,
    queryFn: () => api.moderation.getModerationCounts(),
    enabled: isModerator,
  });
}
