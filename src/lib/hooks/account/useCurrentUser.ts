import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { User } from '@/lib/api/schema';
import { userKeys } from '@/lib/query/keys';

export function useCurrentUserQuery(options?: { refetchInterval: number | false }) {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return useQuery({
    queryKey: userKeys.profile,
    queryFn: () => api.users.getUser(),
    enabled: isSignedIn,
    ...options,
  });
}

/** Undefined for a guest, and until a member's profile has loaded. */
export function useCurrentUser(): User | undefined {
  const { isSignedIn } = useSession();
  const { data: user } = useCurrentUserQuery();
  return isSignedIn ? user : undefined;
}
