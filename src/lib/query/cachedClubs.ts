import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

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

/** What a row or a pin shows of a club, and other users can change. */
const COMPARED_FIELDS = [
  'name',
  'status',
  'averageRating',
  'ratingCount',
  'favCount',
  'followerCount',
  'hasPromotion',
] as const;

/** Returns every club in the cache, each in its newest version. */
export function listCachedClubs(queryClient: QueryClient): ClubSummary[] {
  const clubs = CLUB_SOURCES.flatMap((queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey }),
  )
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(listClubsOfQuery);
  return [...new Map(clubs.map((club) => [club.id, club])).values()];
}

/** Invalidates the lists and pins whose copy of `club` differs from it. */
export function invalidateOutdatedCopies(queryClient: QueryClient, club: ClubSummary): void {
  // A pin has only some of the fields.
  const isOutdated = (copy: ClubSummary) =>
    copy.id === club.id &&
    COMPARED_FIELDS.some((field) => field in copy && copy[field] !== club[field]);

  for (const queryKey of [clubKeys.lists, clubKeys.pinLists]) {
    void queryClient.invalidateQueries({
      queryKey,
      fetchStatus: 'idle',
      predicate: (query) => listClubsOfQuery(query).some(isOutdated),
    });
  }
}

function listClubsOfQuery({ state }: Query): ClubSummary[] {
  return state.data ? extractClubs(state.data as ClubData) : [];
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
