import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5000;

const listeners = new Set<() => void>();
let pollTimer: ReturnType<typeof setInterval> | undefined;

function subscribeToClock(listener: () => void) {
  if (listeners.size === 0) {
    pollTimer = setInterval(() => listeners.forEach((notify) => notify()), POLL_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(pollTimer);
    }
  };
}

function getStartOfMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Returns the start of the current minute in epoch milliseconds, and renders when it changes. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getStartOfMinute);
}
