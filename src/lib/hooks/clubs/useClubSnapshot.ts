import { useState } from 'react';

import type { Club } from '@/lib/api/schema';

import { useClub } from './useClub';

/**
 * The club for a form. It waits for a stale copy to be refetched, since saving that would undo
 * other people's edits. It then stays, so that typed input survives an emptied cache.
 */
export function useClubSnapshot(clubId: string) {
  const query = useClub(clubId);
  const [club, setClub] = useState<Club>();

  if (!club && query.isSuccess && query.fetchStatus === 'idle') {
    setClub(query.data);
  }
  return { club, query };
}
