import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { userKeys } from '@/lib/query/keys';
import { dropUnknownBadges } from '@/lib/utils/badges';

/** The user's counts, badges, genre mix and night map. */
export function useActivity() {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return useQuery({
    queryKey: userKeys.activity,
    queryFn: () => api.users.getActivity(),
    select: dropUnknownBadges,
    enabled: isSignedIn,
  });
}

export function usePointEntries() {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return usePagedQuery({
    queryKey: userKeys.pointEntries,
    fetchPage: (cursor) => api.points.listPointEntries(cursor),
    enabled: isSignedIn,
  });
}
