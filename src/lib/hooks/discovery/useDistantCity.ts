import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useDeviceLocation } from '@/contexts/LocationContext';
import type { NamedPosition } from '@/lib/stores/mapStore';
import { computeDistanceKm } from '@/lib/utils/distance';

import { RECOMMENDATION_RADIUS_KM } from './useRecommendations';

/** The city that was chosen on Map or Search, if the device is too far away to get its picks. */
export function useDistantCity(): NamedPosition | undefined {
  const { chosenCity } = useDiscovery();
  const { position } = useDeviceLocation();
  const isDistant =
    chosenCity && position && computeDistanceKm(position, chosenCity) > RECOMMENDATION_RADIUS_KM;

  return isDistant ? chosenCity : undefined;
}
