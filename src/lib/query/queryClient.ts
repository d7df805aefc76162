import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/errors';

const MINUTE_MS = 60_000;
const MAX_RETRY_COUNT = 2;

/** How long data stays readable offline. Timers overflow at about 24 days. */
export const CACHE_LIFETIME_MS = 14 * 24 * 60 * MINUTE_MS;
/** The `gcTime` of queries that typing or panning creates in large numbers. */
export const TRANSIENT_GC_TIME_MS = 30 * MINUTE_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 2 * MINUTE_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'offline', 'unavailable'),
      },
      // The default would hold an offline write back and replay it later.
      mutations: { networkMode: 'always' },
    },
  });
}
