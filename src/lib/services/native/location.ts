import * as Location from 'expo-location';

import type { DevicePosition, LocationService } from '../types';
import { getPermissionStatus } from './permissionStatus';

const LAST_KNOWN_POSITION_TIMEOUT_MS = 2_000;
const CURRENT_POSITION_TIMEOUT_MS = 10_000;
const WATCH_DISTANCE_METERS = 25;

async function convertFix({ coords }: Location.LocationObject): Promise<DevicePosition> {
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    isApproximate: android?.accuracy === 'coarse' || ios?.accuracy === 'reduced',
  };
}

/** expo-location has no timeout, and rejects when location services are off. Both mean no fix. */
async function waitForFix(
  request: Promise<Location.LocationObject | null>,
  timeoutMs: number,
): Promise<DevicePosition | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  const fix = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  return fix && convertFix(fix);
}

export const location: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionStatus),

  getLastKnownPosition() {
    return waitForFix(Location.getLastKnownPositionAsync(), LAST_KNOWN_POSITION_TIMEOUT_MS);
  },

  getCurrentPosition() {
    // One fix on the user's request, which can mark a club's door. The watch stays economical.
    const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return waitForFix(request, CURRENT_POSITION_TIMEOUT_MS);
  },

  watchPosition(listener) {
    let isSubscribed = true;

    async function handleFix(fix: Location.LocationObject) {
      const position = await convertFix(fix);
      if (isSubscribed) {
        listener(position);
      }
    }

    const options: Location.LocationOptions = {
      accuracy: Location.Accuracy.Balanced,
      distanceInterval: WATCH_DISTANCE_METERS,
      mayShowUserSettingsDialog: false,
    };
    // Starting rejects when location services are off, in which case there is nothing to report.
    const pendingSubscription = Location.watchPositionAsync(options, handleFix).catch(() => null);

    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
