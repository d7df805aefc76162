import type { Coordinates } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import type { DistanceUnit } from '@/lib/stores/settingsStore';

import { formatNumber } from './text';

/** The mean radius. The server uses the same value. */
const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_MILE = 1.609344;
const FEET_PER_MILE = 5280;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lngSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function roundCoordinates({ lat, lng }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}

export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  if (unit === 'km') {
    const metres = roundToStep(distanceKm * 1000, 10);
    return metres < 1000
      ? i18n.t('distance.metres', { value: metres })
      : i18n.t('distance.kilometres', { value: formatLongDistance(distanceKm) });
  }
  const miles = distanceKm / KM_PER_MILE;
  const feet = roundToStep(miles * FEET_PER_MILE, 50);
  return feet < 1000
    ? i18n.t('distance.feet', { value: feet })
    : i18n.t('distance.miles', { value: formatLongDistance(miles) });
}

function roundToStep(value: number, step: number): number {
  return Math.max(Math.round(value / step), 1) * step;
}

/** A whole `value` is a radius, which needs no decimal. */
function formatLongDistance(value: number): string {
  const hasDecimal = value < 9.95 && !Number.isInteger(value);
  return hasDecimal ? value.toFixed(1) : formatNumber(Math.round(value));
}

/** Returns copies of `items` with their `distanceKm` from `origin`, nearest first. */
export function sortByDistance<Item extends Coordinates>(items: Item[], origin: Coordinates) {
  return items
    .map((item) => ({ ...item, distanceKm: computeDistanceKm(origin, item) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}
