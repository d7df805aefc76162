import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { textRules } from '@/constants/textRules';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/lib/api/schema';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';
import { geoKeys } from '@/lib/query/keys';
import { TRANSIENT_GC_TIME_MS } from '@/lib/query/queryClient';
import { countCharacters } from '@/lib/utils/text';

/**
 * `text` must not be blank. `addresses` is undefined until the first answer, and empty when there
 * can be none. `isCurrent` is false while they are still those of an earlier text.
 */
export function useAddressSuggestions(text: string, origin: Coordinates | undefined) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const parameters = { q: useDebouncedValue(text.trim()), lat: origin?.lat, lng: origin?.lng };
  const canSearch = isOnline && countCharacters(parameters.q) <= textRules.clubAddress.maxLength;
  const query = useQuery({
    queryKey: geoKeys.addresses(parameters),
    queryFn: ({ signal }) => api.geo.searchAddresses(parameters, signal),
    enabled: canSearch,
    placeholderData: keepPreviousData,
    gcTime: TRANSIENT_GC_TIME_MS,
  });

  return {
    addresses: canSearch && !query.isError ? query.data?.items : [],
    isCurrent: parameters.q === text.trim() && !query.isPlaceholderData,
  };
}
