import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { EventKind, EventPeriod } from '@/lib/api/schema';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { eventKeys } from '@/lib/query/keys';

export function useClubEvents(clubId: string, period: EventPeriod) {
  const { api } = useServices();

  return usePagedQuery({
    queryKey: eventKeys.ofClubIn(clubId, period),
    fetchPage: (cursor) => api.events.listClubEvents(clubId, { period, cursor }),
  });
}

/** The events of the followed clubs, of one `kind` or of both. */
export function useFeed(kind: EventKind | undefined) {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return usePagedQuery({
    queryKey: eventKeys.feed(kind),
    fetchPage: (cursor) => api.events.listFeed({ kind, cursor }),
    enabled: isSignedIn,
  });
}
