import { useTranslation } from 'react-i18next';

import { useDeviceLocation } from '@/contexts/LocationContext';
import type { ClubSummary, Coordinates } from '@/lib/api/schema';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { computeDistanceKm, formatDistance } from '@/lib/utils/distance';
import { MAX_RADIUS_KM } from '@/lib/utils/filters';

/** Returns a function that formats kilometres in the user's unit. */
export function useFormatDistance(): (distanceKm: number, isApproximate?: boolean) => string {
  const unit = useSettingsStore((settings) => settings.distanceUnit);
  const { t } = useTranslation();

  return (distanceKm, isApproximate = false) => {
    const distance = formatDistance(distanceKm, unit);
    return isApproximate ? t('distance.approximate', { distance }) : distance;
  };
}

/** Returns the formatted distance from the device, or undefined without a position. */
export function useDistanceFromDevice(destination: Coordinates): string | undefined {
  const { position } = useDeviceLocation();
  const formatInUnit = useFormatDistance();

  return position
    ? formatInUnit(computeDistanceKm(position, destination), position.isApproximate)
    : undefined;
}

/** Returns the club's city, or undefined if the device is near enough for that to be obvious. */
export function useCityIfDistant(
  club: Coordinates & Partial<Pick<ClubSummary, 'city'>>,
): string | undefined {
  const { position } = useDeviceLocation();
  const isNearby = position !== null && computeDistanceKm(position, club) <= MAX_RADIUS_KM;

  return isNearby ? undefined : club.city;
}
