import type { PointAction, PointRules } from '@/lib/api/schema';

import type { FakeContext, FakeResource } from './context';
import { getTimestamp } from './factories';

const POINT_RULES: PointRules = {
  actions: [
    { action: 'rate', points: 10 },
    { action: 'photo', points: 5, dailyLimit: 3 },
    { action: 'follow', points: 2 },
    { action: 'recommend', points: 5, dailyLimit: 1 },
  ],
  levels: [
    { level: 'newcomer', minPoints: 0 },
    { level: 'clubber', minPoints: 100 },
    { level: 'club_expert', minPoints: 500 },
  ],
};

export function createFakePoints(context: FakeContext): FakeResource<'points'> {
  return {
    getPointRules: () => POINT_RULES,
    listPointEntries: () => ({ items: listOwnEntries(context) }),
  };
}

/** Every test runs within one day, so a daily limit never resets. */
export function computeAvailablePoints(
  context: FakeContext,
  action: PointAction,
  clubId: string,
): number {
  const userId = context.findUser()?.id;
  const { points = 0, dailyLimit = 1 } =
    POINT_RULES.actions.find((rule) => rule.action === action) ?? {};
  const earlierEntries = context.database.pointEntries.filter(
    (entry) => entry.userId === userId && entry.action === action && entry.clubId === clubId,
  );
  const isRemovedRating = action === 'rate' && context.isOwnRatingRemoved(clubId);
  return earlierEntries.length >= dailyLimit || isRemovedRating ? 0 : points;
}

/** Returns the points awarded. */
export function awardPoints(
  context: FakeContext,
  action: PointAction,
  clubId: string,
  sourceId?: string,
): number {
  const { database } = context;
  const user = context.requireUser();
  const points = computeAvailablePoints(context, action, clubId);
  if (points === 0) {
    return 0;
  }
  const clubName = context.requireClub(clubId).name;
  database.pointEntries.unshift({
    id: database.createId(),
    userId: user.id,
    action,
    clubId,
    clubName,
    points,
    sourceId,
    createdAt: getTimestamp(),
  });
  user.points += points;
  return points;
}

export function revokePoints(context: FakeContext, sourceId: string): void {
  const { database } = context;
  context.requireUser().points -=
    database.pointEntries.find((entry) => entry.sourceId === sourceId)?.points ?? 0;
  database.pointEntries = database.pointEntries.filter((entry) => entry.sourceId !== sourceId);
}

function listOwnEntries(context: FakeContext) {
  const userId = context.requireUser().id;
  return context.database.pointEntries.filter((entry) => entry.userId === userId);
}
