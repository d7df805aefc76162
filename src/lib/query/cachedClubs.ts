import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ClubSummary } from '@/lib/api/schema';
import type { Page } from '@/lib/api/types';

import { clubKeys, eventKeys, photoKeys, ratingKeys, userKeys } from './keys';

type ClubItem = ClubSummary | { club: ClubSummary };
type ClubData = ClubItem | Page<ClubItem> | InfiniteData<Page<ClubItem>>;

/** The queries whose data is `ClubData`. */
const CLUB_SOURCES = [
  clubKeys.details,
  clubKeys.lists,
  eventKeys.feeds,
  ratingKeys.own,
  photoKeys.own,
  userKeys.claims,
];

/** Returns every club in the cache, each in its newest version. */
export function listCachedClubs(queryClient: QueryClient): ClubSummary[] {
  const clubs = CLUB_SOURCES.flatMap((queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey }),
  )
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? extractClubs(state.data as ClubData) : []));
  return [...new Map(clubs.map((club) => [club.id, club])).values()];
}

function extractClubs(data: ClubData): ClubSummary[] {
  if ('pages' in data) {
    return data.pages.flatMap(extractClubs);
  }
  if ('items' in data) {
    return data.items.flatMap(extractClubs);
  }
  return ['club' in data ? data.club : data];
}
