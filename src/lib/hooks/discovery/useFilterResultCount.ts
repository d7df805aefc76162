import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';
import { useMapStore } from '@/lib/stores/mapStore';
import type { Filters } from '@/lib/utils/filters';

import { LIST_LENGTH } from './useAreaClubs';
import { MAX_PIN_COUNT, usePinsQuery } from './useAreaPins';
import { useClubSearch } from './useSearch';

/**
 * Counts what `draftFilters` would show: the results for `searchText`, or without one the map's
 * pins. It runs the queries that those screens use, so applying the filters needs no further wait.
 */
export function useFilterResultCount(draftFilters: Filters, searchText: string) {
  const filters = useDebouncedValue(draftFilters);
  const area = useMapStore((state) => state.area);
  const pinsQuery = usePinsQuery(searchText ? null : area, filters);
  const searchQuery = useClubSearch(searchText, { filters }).query;

  const [query, limit] = searchText ? [searchQuery, LIST_LENGTH] : [pinsQuery, MAX_PIN_COUNT];
  const isOutdated = query.isPlaceholderData && query.isPaused;
  const count = isOutdated ? undefined : query.data?.items.length;
  return { count, isAtLimit: count === limit };
}
