import type { Coordinates } from '@/lib/api/schema';

/** Rounding to six decimals keeps a longitude near Greenwich from being printed as `1e-7`. */
function formatDestination({ lat, lng }: Coordinates): string {
  return `${Number(lat.toFixed(6))},${Number(lng.toFixed(6))}`;
}

export function buildAppleMapsUrl(destination: Coordinates): string {
  return `https://maps.apple.com/?daddr=${formatDestination(destination)}`;
}

/** Starts guidance at once, but only where the Google Maps app for Android is installed. */
export function buildAndroidNavigationUrl(destination: Coordinates): string {
  return `google.navigation:q=${formatDestination(destination)}`;
}

/** Needs no key, and opens in a browser when no maps app handles it. */
export function buildGoogleMapsUrl(destination: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${formatDestination(destination)}&dir_action=navigate`;
}

/** Shows the position without starting directions, on any phone. */
export function buildSharedMapUrl(position: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatDestination(position)}`;
}
