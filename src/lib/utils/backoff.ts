const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter spreads clients out after a server restart. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
