import type { Badge, BadgeId, Level, LevelRule } from '@/lib/api/schema';

import { listEarnedBadges } from './badges';

export type Achievement = { kind: 'level'; id: Level } | { kind: 'badge'; id: BadgeId };

/** Includes the levels below `currentLevel`, so that dropping to one of them is nothing new. */
export function listAchievements(
  currentLevel: Level,
  levelRules: LevelRule[],
  badges: Badge[],
): Achievement[] {
  const levelIndex = levelRules.findIndex(({ level }) => level === currentLevel);
  return [
    ...levelRules
      .slice(0, levelIndex + 1)
      .map(({ level }): Achievement => ({ kind: 'level', id: level })),
    ...listEarnedBadges(badges).map(({ id }): Achievement => ({ kind: 'badge', id })),
  ];
}
