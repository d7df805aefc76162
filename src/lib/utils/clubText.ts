import type { ClubSummary, Genre } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { joinDetails } from './text';

export function formatAverage(averageRating: number | null): string {
  return averageRating === null ? '–' : averageRating.toFixed(1);
}

/** The average as a screen reader says it. */
export function describeAverage(averageRating: number | null): string {
  return averageRating === null
    ? i18n.t('clubs:unrated')
    : i18n.t('clubs:rated', { average: formatAverage(averageRating) });
}

export function formatGenres(genres: Genre[]): string {
  return genres.map((genre) => i18n.t(`clubs:genres.${genre}`)).join(', ');
}

export function formatAddress({ address, city }: Pick<ClubSummary, 'address' | 'city'>): string {
  const hasCity = address.endsWith(city) || address.split(', ').includes(city);
  return hasCity ? address : joinDetails([address, city], ', ');
}
