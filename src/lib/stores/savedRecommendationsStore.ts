import type { Coordinates, RecommendedClubList } from '@/lib/api/schema';

import { createPersistedStore } from './createPersistedStore';

interface SavedRecommendations {
  saved: {
    position: Coordinates;
    /** Milliseconds since the Unix epoch. */
    recordedAt: number;
    list: RecommendedClubList;
  } | null;
}

/** The background location task's last result, which Recommended shows when the app opens. */
export const useSavedRecommendationsStore = createPersistedStore<SavedRecommendations>(
  'savedRecommendations',
  { saved: null },
  'account',
);
