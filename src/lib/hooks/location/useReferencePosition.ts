import { useDeviceLocation } from '@/contexts/LocationContext';
import type { Coordinates } from '@/lib/api/schema';
import { useHotspots } from '@/lib/hooks/discovery/useHotspots';
import { useMapStore, type NamedPosition } from '@/lib/stores/mapStore';
import { roundCoordinates } from '@/lib/utils/distance';

/** About 100 m, so that a query key does not change with every fix. */
const POSITION_DECIMAL_COUNT = 3;

interface ReferencePosition {
  coordinates: Coordinates;
  /** Set when the device's position is unknown, and the fallback city is used. */
  cityName?: string;
}

/** The last searched city, or else the first hotspot. */
export function useFallbackCity(): NamedPosition | undefined {
  const lastCity = useMapStore((state) => state.lastCity);
  const hotspot = useHotspots().data?.[0];
  return lastCity ?? (hotspot && { name: hotspot.city, lat: hotspot.lat, lng: hotspot.lng });
}

/** Where "near you" is. Undefined on a first launch until a fix or the hotspots arrive. */
export function useReferencePosition(): ReferencePosition | undefined {
  const { position } = useDeviceLocation();
  const city = useFallbackCity();

  if (position) {
    return { coordinates: roundCoordinates(position, POSITION_DECIMAL_COUNT) };
  }
  return (
    city && { coordinates: roundCoordinates(city, POSITION_DECIMAL_COUNT), cityName: city.name }
  );
}
