const MAX_WALKING_DISTANCE_KM = 2;
const WALKING_SPEED_KM_PER_HOUR = 4.8;
/** A route through streets is longer than the straight line. */
const DETOUR_FACTOR = 1.25;

/** Returns undefined for a club that is too far to walk to. */
export function estimateWalkingMinutes(distanceKm: number): number | undefined {
  if (distanceKm > MAX_WALKING_DISTANCE_KM) {
    return undefined;
  }
  return Math.max(Math.round(((distanceKm * DETOUR_FACTOR) / WALKING_SPEED_KM_PER_HOUR) * 60), 1);
}
