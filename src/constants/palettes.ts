// Colours that are the same in both themes: fills that carry their own content colour.

export const ratingTierColors = {
  excellent: '#D4FF3F',
  good: '#4FE3B5',
  mixed: '#FFC247',
  poor: '#FF7A66',
  unrated: '#8E8C9C',
} as const;

export type RatingTier = keyof typeof ratingTierColors;

/** For generated covers and avatars. White text has a contrast of at least 4.5 on every stop. */
export const identityGradients = [
  ['#5B34D6', '#1B1147'],
  ['#C2257A', '#43136B'],
  ['#1F5FD6', '#101A4D'],
  ['#0B7A6B', '#0A2A3D'],
  ['#B8431A', '#45102E'],
  ['#8A2BC2', '#1D1450'],
  ['#C0243C', '#2E0D33'],
] as const;

/** Darkens the lower part of a photo behind text. */
export const photoScrim = [
  'rgba(10, 10, 15, 0)',
  'rgba(10, 10, 15, 0.6)',
  'rgba(10, 10, 15, 0.94)',
] as const;

/** Fades the lower edge of a photo into the dark background. */
export const photoFade = [...photoScrim, 'rgb(10, 10, 15)'] as const;

/** Inside the search radius on the map. */
export const radiusFill = 'rgba(212, 255, 63, 0.08)';
