import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useDeviceLocation } from '@/contexts/LocationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates, RecommendedClub, RecommendedClubList } from '@/lib/api/schema';
import { COARSE_DECIMAL_COUNT } from '@/lib/background/recordingRule';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';
import { useReferencePosition } from '@/lib/hooks/location/useReferencePosition';
import { clubKeys } from '@/lib/query/keys';
import type { NamedPosition } from '@/lib/stores/mapStore';
import { useSavedRecommendationsStore } from '@/lib/stores/savedRecommendationsStore';
import { computeDistanceKm, roundCoordinates } from '@/lib/utils/distance';
import { describeRecommendation } from '@/lib/utils/recommendationReason';

import { useHotspots } from './useHotspots';

/** The radius within which the server recommends. */
export const RECOMMENDATION_RADIUS_KM = 25;
export const RECOMMENDATION_FILTERS = ['all', 'newToMe', 'openTonight'] as const;

export type RecommendationFilter = (typeof RECOMMENDATION_FILTERS)[number];

export interface Recommendation {
  club: RecommendedClub;
  distanceLabel: string;
  reason: string;
}

type PositionedList = RecommendedClubList & { position: Coordinates; recordedAt: number };

/**
 * Recommends around `city`, or else around the device. `recommendations` is undefined while no list
 * is known; `query` then says why.
 */
export function useRecommendations(filter: RecommendationFilter, city: NamedPosition | undefined) {
  // React Compiler cannot tell when the interim lists change.
  'use no memo';
  const { api } = useServices();
  const queryClient = useQueryClient();
  const hotspotsQuery = useHotspots();
  const formatDistance = useFormatDistance();
  const { position, cityName, isApproximate } = useOrigin(city);
  const query = useQuery<PositionedList>({
    queryKey: clubKeys.recommended({ ...position, ...getFilterParameters(filter) }),
    queryFn: position
      ? async () => ({
          ...(await api.clubs.listRecommendedClubs({
            ...position,
            ...getFilterParameters(filter),
          })),
          position,
          recordedAt: Date.now(),
        })
      : skipToken,
    // A hidden tab sends no request as the device moves.
    subscribed: useIsFocused(),
  });
  if (!position) {
    // On a first launch without a fix, the position comes from the first hotspot.
    return { query: hotspotsQuery };
  }

  const list = query.data ?? findInterimList(queryClient, filter, position);
  const recommendations = list?.items.map((club): Recommendation => {
    const distanceKm = computeDistanceKm(position, club);
    return {
      club,
      distanceLabel: formatDistance(distanceKm, isApproximate),
      reason: describeRecommendation({ ...club, distanceKm }, cityName ? 'city' : 'device'),
    };
  });
  // It is the same for every filter, so it stays known while another filter loads.
  const isPersonalised = (list ?? findInterimList(queryClient, 'all', position))?.isPersonalised;

  return { query, recommendations, isPersonalised, cityName };
}

interface Origin {
  position: Coordinates | undefined;
  cityName?: string;
  isApproximate?: boolean;
}

/** Until the first fix, the background task's position is a better estimate than the fallback city. */
function useOrigin(city: NamedPosition | undefined): Origin {
  const savedPosition = useSavedRecommendationsStore((state) => state.saved?.position);
  const { permission, position: fix } = useDeviceLocation();
  const reference = useReferencePosition();
  const isAwaitingFix = fix === null && (permission === null || permission === 'granted');

  if (city) {
    return { position: { lat: city.lat, lng: city.lng }, cityName: city.name };
  }
  if (isAwaitingFix && savedPosition) {
    return {
      position: roundCoordinates(savedPosition, COARSE_DECIMAL_COUNT),
      isApproximate: true,
    };
  }
  return {
    position: reference?.coordinates,
    cityName: reference?.cityName,
    isApproximate: fix?.isApproximate,
  };
}

function getFilterParameters(filter: RecommendationFilter) {
  return { newToMe: filter === 'newToMe', openTonight: filter === 'openTonight' };
}

/**
 * Returns the newest list near `position` that the cache or the background task holds. It is
 * shown offline, and until the list for `position` itself has loaded.
 */
function findInterimList(
  queryClient: QueryClient,
  filter: RecommendationFilter,
  position: Coordinates,
): RecommendedClubList | undefined {
  const lists = queryClient
    .getQueriesData<PositionedList>({ queryKey: clubKeys.recommended(getFilterParameters(filter)) })
    .flatMap(([, list]) => list ?? []);
  const { saved } = useSavedRecommendationsStore.getState();
  if (saved && filter === 'all') {
    lists.push({ ...saved.list, position: saved.position, recordedAt: saved.recordedAt });
  }
  return lists
    .filter((list) => computeDistanceKm(list.position, position) <= RECOMMENDATION_RADIUS_KM)
    .sort((a, b) => b.recordedAt - a.recordedAt)[0];
}
