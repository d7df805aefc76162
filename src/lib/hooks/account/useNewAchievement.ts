import { useEffect } from 'react';

import { createPersistedStore } from '@/lib/stores/createPersistedStore';
import { listAchievements, type Achievement } from '@/lib/utils/achievements';

import { useActivity } from './useActivity';
import { useCurrentUser } from './useCurrentUser';
import { usePointRules } from './usePointRules';

/** `seenIds` is null until the account's first load. It only grows, so nothing is new twice. */
const useAchievementStore = createPersistedStore<{ seenIds: Achievement['id'][] | null }>(
  'achievements',
  { seenIds: null },
  'account',
);

/** Returns the first unseen level or badge. Those of the account's first load count as seen. */
export function useNewAchievement(): Achievement | undefined {
  const user = useCurrentUser();
  const { data: activity } = useActivity();
  const { data: rules } = usePointRules();
  const { seenIds } = useAchievementStore();
  const achievements =
    user && activity && rules && listAchievements(user.level, rules.levels, activity.badges);

  useEffect(() => {
    if (achievements && seenIds === null) {
      setSeenAchievements(achievements);
    }
  }, [achievements, seenIds]);

  return seenIds ? achievements?.find(({ id }) => !seenIds.includes(id)) : undefined;
}

function setSeenAchievements(achievements: Achievement[]): void {
  useAchievementStore.setState({ seenIds: achievements.map(({ id }) => id) });
}

export function markAchievementSeen(id: Achievement['id']): void {
  useAchievementStore.setState(({ seenIds }) => ({ seenIds: seenIds && [...seenIds, id] }));
}
