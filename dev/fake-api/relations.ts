import type { FakeContext, FakeResource } from './context';
import { awardPoints } from './points';

export function createFakeRelation(
  context: FakeContext,
  idsField: 'favouriteClubIds' | 'followedClubIds',
  countField: 'favCount' | 'followerCount',
): FakeResource<'favourites'> {
  function setRelation(clubId: string, isActive: boolean) {
    const user = context.requireUser();
    if (user[idsField].includes(clubId) !== isActive) {
      context.requireClub(clubId)[countField] += isActive ? 1 : -1;
      user[idsField] = isActive
        ? [clubId, ...user[idsField]]
        : user[idsField].filter((id) => id !== clubId);
      context.database.publish({ topic: 'club', clubId });
    }
  }

  return {
    listClubs: () => ({
      items: context.requireUser()[idsField].map((clubId) => context.requireClub(clubId)),
    }),
    addClub(clubId) {
      setRelation(clubId, true);
      return {
        pointsAwarded: idsField === 'followedClubIds' ? awardPoints(context, 'follow', clubId) : 0,
      };
    },
    removeClub: (clubId) => setRelation(clubId, false),
  };
}
