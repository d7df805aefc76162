import type { Coordinates } from '@/lib/api/schema';
import { computeDistanceKm } from '@/lib/utils/distance';

export const RECORD_INTERVAL_MS = 15 * 60_000;
export const RECORD_DISTANCE_METERS = 500;
/** About one kilometre: a recorded position is sent no more precisely. */
export const COARSE_DECIMAL_COUNT = 2;

export interface LocationRecord {
  position: Coordinates;
  /** Milliseconds since the Unix epoch. */
  recordedAt: number;
}

/** A location is recorded once 15 minutes have passed or the device has moved 500 m. */
export function shouldRecordLocation(
  previous: LocationRecord | null,
  next: LocationRecord,
): boolean {
  return (
    previous === null ||
    next.recordedAt - previous.recordedAt >= RECORD_INTERVAL_MS ||
    computeDistanceKm(previous.position, next.position) * 1000 >= RECORD_DISTANCE_METERS
  );
}
