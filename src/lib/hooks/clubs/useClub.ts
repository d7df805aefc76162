import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ClubSummary } from '@/lib/api/schema';
import { invalidateOutdatedCopies, listCachedClubs } from '@/lib/query/cachedClubs';
import { clubKeys } from '@/lib/query/keys';

/** Counts change often, and a closed screen receives no live updates. */
const CLUB_STALE_TIME_MS = 5000;

export function useClub(clubId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: clubKeys.detail(clubId),
    queryFn: async () => {
      const club = await api.clubs.getClub(clubId);
      invalidateOutdatedCopies(queryClient, club);
      return club;
    },
    staleTime: CLUB_STALE_TIME_MS,
  });
}

/** Returns the club as a cached list knows it, so that a screen can show it without a request. */
export function useCachedClubSummary(clubId: string): ClubSummary | undefined {
  const queryClient = useQueryClient();
  return useMemo(
    () => listCachedClubs(queryClient).find((club) => club.id === clubId),
    [queryClient, clubId],
  );
}
