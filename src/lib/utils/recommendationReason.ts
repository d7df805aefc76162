import type { RecommendedClub } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { getRatingTier } from './ratingTier';

const CLOSE_DISTANCE_KM = 2;

/** Says why a club is recommended. `origin` is what its `distanceKm` is measured from. */
export function describeRecommendation(
  club: Pick<RecommendedClub, 'matchingGenres' | 'averageRating'> & { distanceKm: number },
  origin: 'device' | 'city',
): string {
  const [genre] = club.matchingGenres;
  if (genre) {
    return i18n.t('recommended:reasons.genre', { genre: i18n.t(`clubs:genres.${genre}`) });
  }
  const ratingTier = getRatingTier(club.averageRating);
  if (ratingTier === 'excellent' || ratingTier === 'good') {
    return i18n.t(`recommended:reasons.rating.${ratingTier}`);
  }
  return club.distanceKm <= CLOSE_DISTANCE_KM
    ? i18n.t(`recommended:reasons.close.${origin}`)
    : i18n.t('recommended:reasons.inArea');
}
