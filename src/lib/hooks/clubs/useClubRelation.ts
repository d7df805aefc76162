import { useMutationState, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Club, User } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { useWrite } from '@/lib/hooks/useWrite';
import { invalidateKeys } from '@/lib/query/invalidateKeys';
import { clubKeys, eventKeys, userKeys } from '@/lib/query/keys';
import { showPointsToast } from '@/lib/utils/toast';

/** Favourite and Follow are the same toggle over different fields. */
const RELATIONS = {
  favourites: { idsField: 'favouriteClubIds', countField: 'favCount' },
  follows: { idsField: 'followedClubIds', countField: 'followerCount' },
} as const;

const RELATION_DEPENDENT_KEYS = [
  userKeys.all,
  clubKeys.nearbyLists,
  clubKeys.searchLists,
  clubKeys.recommended({ newToMe: false }),
  clubKeys.favourites,
  clubKeys.follows,
  clubKeys.managed,
  clubKeys.details,
  clubKeys.pins({ favouritesOnly: true }),
  eventKeys.feeds,
];

export type ClubRelation = keyof typeof RELATIONS;

interface RelationChange {
  clubId: string;
  isActive: boolean;
}

export function useRelatedClubs(relation: ClubRelation) {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return usePagedQuery({
    queryKey: clubKeys[relation],
    fetchPage: (cursor) => api[relation].listClubs(cursor),
    enabled: isSignedIn,
  });
}

/** Shows the last tap while requests are under way, and otherwise what the server confirmed. */
export function useHasClubRelation(relation: ClubRelation, clubId: string): boolean {
  const user = useCurrentUser();
  const pendingChanges = useMutationState({
    filters: { mutationKey: [relation], status: 'pending' },
    select: (mutation) => mutation.state.variables as RelationChange,
  });
  const lastChange = pendingChanges.findLast((change) => change.clubId === clubId);

  return lastChange?.isActive ?? user?.[RELATIONS[relation].idsField].includes(clubId) ?? false;
}

/** Screens call this through `useMemberActions`, which sends a guest to Sign-in first. */
export function useSetClubRelation(relation: ClubRelation) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { idsField, countField } = RELATIONS[relation];

  function adjustCount(clubId: string, difference: number) {
    queryClient.setQueryData<Club>(
      clubKeys.detail(clubId),
      (club) => club && { ...club, [countField]: Math.max(club[countField] + difference, 0) },
    );
  }

  return useWrite({
    mutationKey: [relation],
    // One scope sends the requests in the order of the taps, so the last tap wins.
    scope: { id: relation },
    write: async ({ clubId, isActive }: RelationChange) => {
      if (isActive) {
        return api[relation].addClub(clubId);
      }
      await api[relation].removeClub(clubId);
      return { pointsAwarded: 0 };
    },
    onMutate: ({ clubId, isActive }) => adjustCount(clubId, isActive ? 1 : -1),
    onError: (_error, { clubId, isActive }) => adjustCount(clubId, isActive ? -1 : 1),
    onSuccess: ({ pointsAwarded }, { clubId, isActive }) => {
      showPointsToast(pointsAwarded);
      queryClient.setQueryData<User>(userKeys.profile, (user) => {
        const otherIds = user?.[idsField].filter((id) => id !== clubId) ?? [];
        return user && { ...user, [idsField]: isActive ? [...otherIds, clubId] : otherIds };
      });
    },
    onSettled: () => {
      const isLastChange = queryClient.isMutating({ mutationKey: [relation] }) === 1;
      if (isLastChange) {
        void invalidateKeys(queryClient, RELATION_DEPENDENT_KEYS);
        // A refetch now would move another club's favourite button to the pressed position.
        void invalidateKeys(queryClient, [clubKeys.recommended({ newToMe: true })], 'none');
      }
    },
  });
}
