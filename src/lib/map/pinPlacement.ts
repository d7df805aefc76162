import type { Coordinates } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/services/mapTypes';
import type { ClubPosition } from '@/lib/utils/clubForm';
import { computeDistanceKm } from '@/lib/utils/distance';

import { getWidthKm } from './geometry';

const STREET_SPAN_DEGREES = 0.003;
const DISTRICT_SPAN_DEGREES = 0.01;
const WORLD_REGION = { lat: 30, lng: 10, latDelta: 80, lngDelta: 80 };
/** On a wider map, a fingertip covers several streets. */
const MAX_WIDTH_KM = 3;
/** A map settles slightly off its initial centre, which must not count as a move. */
const MIN_MOVE_KM = 0.005;

export function getPlacementRegion(position: ClubPosition | undefined): MapRegion {
  if (!position) {
    return WORLD_REGION;
  }
  const span = position.isApproximate ? DISTRICT_SPAN_DEGREES : STREET_SPAN_DEGREES;
  return { lat: position.lat, lng: position.lng, latDelta: span, lngDelta: span };
}

/** Returns why the centre of `region` cannot be a door. The pin has to leave `approximateStart`. */
export function findPlacementProblem(
  region: MapRegion,
  approximateStart: Coordinates | undefined,
): 'zoomedOut' | 'notMoved' | undefined {
  if (getWidthKm(region) > MAX_WIDTH_KM) {
    return 'zoomedOut';
  }
  const isUnmoved = approximateStart && computeDistanceKm(approximateStart, region) < MIN_MOVE_KM;
  return isUnmoved ? 'notMoved' : undefined;
}
