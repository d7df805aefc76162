import { location as nativeLocation } from '@/lib/services/native/location';
import type { LocationService, PermissionStatus } from '@/lib/services/types';

/** A browser never asks again after a refusal. */
function convertDeniedToBlocked(status: PermissionStatus): PermissionStatus {
  return status === 'denied' ? 'blocked' : status;
}

export const location: LocationService = {
  ...nativeLocation,
  getPermission: () => nativeLocation.getPermission().then(convertDeniedToBlocked),
  requestPermission: () => nativeLocation.requestPermission().then(convertDeniedToBlocked),

  // expo-location's web watcher emits under the browser's watch id instead of its own.
  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      listener({ lat: coords.latitude, lng: coords.longitude, isApproximate: false }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
