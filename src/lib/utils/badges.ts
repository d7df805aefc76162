import { badgeGradients } from '@/constants/profilePalettes';
import type { Activity, Badge } from '@/lib/api/schema';

/** A newer server can award badges for which this version has no artwork or text. */
export function dropUnknownBadges(activity: Activity): Activity {
  return { ...activity, badges: activity.badges.filter(({ id }) => id in badgeGradients) };
}

export function getBadgeFraction({ progress, target }: Badge): number {
  return progress / target;
}

export function listEarnedBadges(badges: Badge[]): Badge[] {
  return badges.filter((badge) => badge.isEarned);
}

/** The badge closest to its target comes first. */
export function listLockedBadges(badges: Badge[]): Badge[] {
  return badges
    .filter((badge) => !badge.isEarned)
    .sort((a, b) => getBadgeFraction(b) - getBadgeFraction(a) || a.target - b.target);
}

/** Returns the earned badges with the highest targets, and at least one locked badge if any is left. */
export function selectFeaturedBadges(badges: Badge[], badgeCount: number): Badge[] {
  const lockedBadges = listLockedBadges(badges);
  const earnedBadges = listEarnedBadges(badges)
    .sort((a, b) => b.target - a.target)
    .slice(0, lockedBadges.length > 0 ? badgeCount - 1 : badgeCount);
  return [...earnedBadges, ...lockedBadges].slice(0, badgeCount);
}
