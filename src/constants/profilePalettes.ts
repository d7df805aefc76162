import type { BadgeId } from '@/lib/api/schema';

const LIME = ['#D4FF3F', '#4FE3B5'] as const;
const GOLD = ['#FFE37A', '#FF9F43'] as const;
const PINK = ['#FFA3C6', '#FF5C9A'] as const;
const BLUE = ['#94D8FF', '#7C8CFF'] as const;
const VIOLET = ['#E2BCFF', '#A478FF'] as const;
const CORAL = ['#FFC09A', '#FF7A66'] as const;
const AQUA = ['#8DF7DC', '#3FBFF0'] as const;

/** Light in both themes, so that the icon on them is always `onAccent`. */
export const badgeGradients: Record<BadgeId, readonly [string, string]> = {
  first_verdict: AQUA,
  critic: LIME,
  authority: GOLD,
  storyteller: CORAL,
  snapshot: GOLD,
  paparazzo: PINK,
  city_hopper: BLUE,
  globetrotter: AQUA,
  open_ears: VIOLET,
  collector: PINK,
  promoter: CORAL,
  scout: LIME,
};

export const confettiColors = [LIME[0], PINK[1], BLUE[0], GOLD[1], VIOLET[1], LIME[1]];

export const profileGlow = { color: '#5B34D6', opacity: { dark: 0.45, light: 0.18 } } as const;
