import type { Region } from 'react-native-maps';

import type { MapRegion } from '../../mapTypes';

/** A region further away than this many view spans is distant. */
const MAX_NEARBY_SPAN_COUNT = 3;

export function convertToPlatformRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

export function convertFromPlatformRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapRegion {
  // Android reports east minus west, which is negative across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

export function isDistantRegion(current: MapRegion, target: MapRegion): boolean {
  return (
    Math.abs(target.lat - current.lat) > current.latDelta * MAX_NEARBY_SPAN_COUNT ||
    Math.abs(target.lng - current.lng) > current.lngDelta * MAX_NEARBY_SPAN_COUNT
  );
}
