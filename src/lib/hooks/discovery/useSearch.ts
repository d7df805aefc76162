import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';
import { listCachedClubs } from '@/lib/query/cachedClubs';
import { clubKeys, geoKeys } from '@/lib/query/keys';
import { TRANSIENT_GC_TIME_MS } from '@/lib/query/queryClient';
import { useMapStore } from '@/lib/stores/mapStore';
import type { Filters } from '@/lib/utils/filters';
import { matchesSearchText } from '@/lib/utils/searchText';

// Each text has its own query key, so a late response cannot replace a newer one.
const SEARCH_OPTIONS = { placeholderData: keepPreviousData, gcTime: TRANSIENT_GC_TIME_MS };

interface ClubSearchOptions {
  filters?: Filters;
  /** Searches as it does offline. */
  isCacheOnly?: boolean;
}

/** Searches as the user types. `clubs` is undefined until there is a first result to show. */
export function useClubSearch(text: string, { filters, isCacheOnly }: ClubSearchOptions = {}) {
  // React Compiler cannot tell when the cached clubs change.
  'use no memo';
  const { api } = useServices();
  const queryClient = useQueryClient();
  const usesServer = useIsOnline() && !isCacheOnly;
  const centre = useMapStore((state) => state.area?.centre);
  const parameters = { q: useDebouncedValue(text.trim()), ...centre, ...filters };
  const query = useQuery({
    queryKey: clubKeys.search(parameters),
    queryFn: ({ signal }) => api.clubs.searchClubs(parameters, signal),
    enabled: !isCacheOnly && parameters.q !== '',
    // A repeated search must find a club that has been approved since.
    staleTime: 0,
    ...SEARCH_OPTIONS,
  });

  if (!usesServer || query.isError) {
    const clubs = listCachedClubs(queryClient).filter(
      (club) => club.status === 'approved' && matchesSearchText(club.name, text),
    );
    const showsError = usesServer && clubs.length === 0;
    return { query, clubs: showsError ? undefined : clubs, isFromCache: true };
  }
  return { query, clubs: parameters.q === '' ? undefined : query.data?.items, isFromCache: false };
}

export function useCitySearch(text: string) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const searchText = useDebouncedValue(text.trim());
  const query = useQuery({
    queryKey: geoKeys.cities(searchText),
    queryFn: ({ signal }) => api.geo.searchCities(searchText, signal),
    enabled: searchText !== '',
    ...SEARCH_OPTIONS,
  });
  const isUnavailable = !isOnline || query.isError;

  return {
    query,
    cities: isUnavailable || searchText === '' ? undefined : query.data?.items,
    isUnavailable,
  };
}
