import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, type DehydratedState, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { clubKeys, eventKeys, geoKeys, photoKeys, pointKeys, ratingKeys, userKeys } from './keys';
import { CACHE_LIFETIME_MS } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

/** Keeps the snapshot, with its envelope, under 1 MB. Android fails to read an entry near 2 MB. */
const MAX_QUERY_BYTES = 980_000;
/** Change it when a cached response changes shape; the older snapshot is then discarded. */
const CACHE_VERSION = '1';

/** What is readable offline, most important first. Within a prefix the newest queries win. */
const PERSISTED_QUERIES: { prefix: QueryKey; maxCount?: number }[] = [
  { prefix: userKeys.profile },
  { prefix: geoKeys.hotspots },
  { prefix: clubKeys.nearbyLists, maxCount: 6 },
  { prefix: clubKeys.favourites },
  { prefix: eventKeys.feeds },
  { prefix: userKeys.all },
  { prefix: clubKeys.details, maxCount: 20 },
  { prefix: clubKeys.pinLists, maxCount: 6 },
  { prefix: clubKeys.recommendedLists, maxCount: 3 },
  { prefix: clubKeys.follows },
  { prefix: pointKeys.rules },
  { prefix: clubKeys.details },
  { prefix: ratingKeys.all },
  { prefix: photoKeys.all },
  { prefix: eventKeys.all },
];

export function serializeCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_QUERY_BYTES;
  for (const query of rankQueries(client.clientState.queries).map(dropFailure)) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function rankQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const ranked = PERSISTED_QUERIES.flatMap(({ prefix, maxCount }) =>
    newestFirst.filter((query) => partialMatchKey(query.queryKey, prefix)).slice(0, maxCount),
  );
  return [...new Set(ranked)];
}

/** Stores the last good data of a query as stale, so that each launch refetches it. */
function dropFailure(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      isInvalidated: true,
      error: null,
      fetchFailureReason: null,
    },
  };
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'nightpin.queries',
      serialize: serializeCache,
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: CACHE_VERSION,
    // The default leaves out a query whose last refetch failed, although it still has data.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
