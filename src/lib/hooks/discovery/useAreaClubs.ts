import { keepPreviousData, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceLocation } from '@/contexts/LocationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/lib/api/schema';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import { listCachedClubs } from '@/lib/query/cachedClubs';
import { clubKeys } from '@/lib/query/keys';
import { computeDistanceKm, sortByDistance } from '@/lib/utils/distance';
import { countActiveFilters, MAX_RADIUS_KM, type Filters } from '@/lib/utils/filters';

import { useHotspots } from './useHotspots';

export const LIST_LENGTH = 20;

export type AreaClubs = ReturnType<typeof useAreaClubs>;

/** The map's list: the clubs nearest to the area's centre, in the order of the distance shown. */
export function useAreaClubs(centre: Coordinates | undefined, filters: Filters) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { position } = useDeviceLocation();
  const hotspotsQuery = useHotspots();
  const parameters = centre && { ...centre, ...filters };
  const query = useQuery({
    queryKey: clubKeys.nearby(parameters),
    queryFn: parameters ? ({ signal }) => api.clubs.listNearbyClubs(parameters, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  if (!centre) {
    // On a first launch without a fix, the area comes from the first hotspot.
    return {
      query: hotspotsQuery,
      clubs: undefined,
      nearbyDevice: null,
      isUpdating: false,
      areFiltersIgnored: false,
    };
  }
  const loadedClubs = query.isPlaceholderData ? undefined : query.data?.items;

  /** Until this area loads, falls back to the previous list, or offline to the cached clubs. */
  const listInterimClubs = () => {
    const candidates = isOnline && query.data ? query.data.items : listCachedClubs(queryClient);
    const interimClubs = sortByDistance(candidates, centre)
      .filter(
        (club) =>
          club.status === 'approved' && club.distanceKm <= (filters.radius ?? MAX_RADIUS_KM),
      )
      .slice(0, LIST_LENGTH);
    return interimClubs.length === 0 || (isOnline && query.isError) ? undefined : interimClubs;
  };

  const clubs = loadedClubs ?? listInterimClubs();
  const nearbyDevice =
    position && computeDistanceKm(position, centre) <= MAX_RADIUS_KM ? position : null;

  return {
    query,
    clubs: clubs && sortByDistance(clubs, nearbyDevice ?? centre),
    /** Null when the distances are from the area's centre. */
    nearbyDevice,
    isUpdating: clubs !== undefined && !loadedClubs && query.isFetching,
    areFiltersIgnored: !isOnline && !loadedClubs && countActiveFilters(filters) > 0,
  };
}
