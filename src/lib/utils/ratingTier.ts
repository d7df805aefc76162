import type { RatingTier } from '@/constants/palettes';

export function getRatingTier(averageRating: number | null): RatingTier {
  if (averageRating === null) {
    return 'unrated';
  }
  if (averageRating >= 4.5) {
    return 'excellent';
  }
  if (averageRating >= 4) {
    return 'good';
  }
  return averageRating >= 3 ? 'mixed' : 'poor';
}
