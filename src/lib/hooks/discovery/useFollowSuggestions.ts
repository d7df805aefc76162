import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useReferencePosition } from '@/lib/hooks/location/useReferencePosition';
import { clubKeys } from '@/lib/query/keys';
import { sortByDistance } from '@/lib/utils/distance';

export const SUGGESTION_COUNT = 6;

/** The nearest clubs that the user did not follow at mount, so a club stays when it is followed. */
export function useFollowSuggestions() {
  const { api } = useServices();
  const { coordinates, cityName } = useReferencePosition() ?? {};
  const user = useCurrentUser();
  const [excludedClubIds] = useState(user?.followedClubIds ?? []);
  const { data, isLoading } = useQuery({
    queryKey: clubKeys.nearby(coordinates),
    queryFn: coordinates ? () => api.clubs.listNearbyClubs(coordinates) : skipToken,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const nearbyClubs = data && coordinates ? sortByDistance(data.items, coordinates) : [];
  const clubs = nearbyClubs
    .filter((club) => !excludedClubIds.includes(club.id))
    .slice(0, SUGGESTION_COUNT);

  return { clubs, cityName, isLoading };
}
