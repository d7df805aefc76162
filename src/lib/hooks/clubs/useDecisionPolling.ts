import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useCurrentUser, useCurrentUserQuery } from '@/lib/hooks/account/useCurrentUser';
import { invalidateKeys } from '@/lib/query/invalidateKeys';
import { clubKeys, geoKeys, userKeys } from '@/lib/query/keys';

import { countOpenSubmissions } from './useSubmissions';

export const DECISION_POLL_INTERVAL_MS = 30_000;

/** An approved club joins the lists and pins, counts for its hotspot, and can earn a badge. */
const DECISION_DEPENDENT_KEYS = [
  clubKeys.all,
  geoKeys.hotspots,
  userKeys.claims,
  userKeys.activity,
];

/**
 * Polls the profile while a club or a claim awaits review, and refetches what a decision outdates.
 * The live socket cannot announce a decision, because its subscribers are anonymous.
 */
export function useDecisionPolling(): void {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const openCount = user ? countOpenSubmissions(user) : 0;
  const previousCountRef = useRef(openCount);
  useCurrentUserQuery({ refetchInterval: openCount > 0 && DECISION_POLL_INTERVAL_MS });

  useEffect(() => {
    if (openCount < previousCountRef.current) {
      void invalidateKeys(queryClient, DECISION_DEPENDENT_KEYS);
    }
    previousCountRef.current = openCount;
  }, [queryClient, openCount]);
}
