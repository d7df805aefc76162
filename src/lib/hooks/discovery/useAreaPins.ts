import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { clubKeys } from '@/lib/query/keys';
import { TRANSIENT_GC_TIME_MS } from '@/lib/query/queryClient';
import { useMapStore, type SearchArea } from '@/lib/stores/mapStore';
import { computeDistanceKm } from '@/lib/utils/distance';
import { MAX_RADIUS_KM, type Filters } from '@/lib/utils/filters';

/** The most pins that the API returns. */
export const MAX_PIN_COUNT = 2000;
/** The pins reload once the centre has moved by this share of the radius that they cover. */
const RELOAD_SHARE_OF_COVERAGE = 0.2;

export function usePinsQuery(area: SearchArea | null, filters: Filters) {
  const { api } = useServices();
  // A narrowed radius is drawn, so its pins must share its centre.
  const parameters = area && { ...(filters.radius ? area.centre : area.pinsCentre), ...filters };

  return useQuery({
    queryKey: clubKeys.pins(parameters),
    queryFn: parameters ? ({ signal }) => api.clubs.listClubPins(parameters, signal) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: TRANSIENT_GC_TIME_MS,
  });
}

/** The map's pins. The previous ones stay until the next have loaded, so nothing flickers. */
export function useAreaPins(area: SearchArea | null, filters: Filters) {
  const query = usePinsQuery(area, filters);
  const pins = query.data?.items;

  const furthestPin = query.isPlaceholderData ? undefined : pins?.[MAX_PIN_COUNT - 1];
  const coverageKm =
    area && furthestPin ? computeDistanceKm(area.pinsCentre, furthestPin) : MAX_RADIUS_KM;
  const hasLeftCoverage =
    area !== null &&
    computeDistanceKm(area.centre, area.pinsCentre) > coverageKm * RELOAD_SHARE_OF_COVERAGE;

  useEffect(() => {
    if (area && hasLeftCoverage) {
      useMapStore.setState({ area: { ...area, pinsCentre: area.centre } });
    }
  }, [area, hasLeftCoverage]);

  return {
    pins,
    arePinsCurrent: pins !== undefined && !query.isPlaceholderData && !hasLeftCoverage,
  };
}
