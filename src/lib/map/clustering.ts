import Supercluster from 'supercluster';

import type { ClubPin, Coordinates } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/services/mapTypes';

import { TILE_SIZE } from './geometry';

/** Native maps slow down, and Apple Maps can crash, with many view markers. */
const MAX_MARKER_COUNT = 100;
/** Clubs that are closer than this many points share a cluster. */
const CLUSTER_RADIUS = 38;
/** Clubs that still share a cluster at this level, some 15 m apart, share an address. */
const MAX_CLUSTER_ZOOM_LEVEL = 18;
/** Markers reach this far from the centre, in view spans, so that a small pan reveals no gap. */
const MOUNTED_SPAN = 0.8;

export interface Cluster extends Coordinates {
  clusterId: number;
  clubCount: number;
}

export type PinIndex = ReturnType<typeof createPinIndex>;

export function createPinIndex(pins: ClubPin[]) {
  const index = new Supercluster<ClubPin>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM_LEVEL,
  });
  // Clusters depend on the order of the input. A fixed order keeps them still across reloads.
  const orderedPins = [...pins].sort((a, b) => (a.id < b.id ? -1 : 1));
  return index.load(
    orderedPins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** Returns at most 100 markers for `region`, by clustering more coarsely if there are more. */
export function listMarkers(
  index: PinIndex,
  region: MapRegion,
  zoomLevel: number,
): (ClubPin | Cluster)[] {
  const [latSpan, lngSpan] = [region.latDelta * MOUNTED_SPAN, region.lngDelta * MOUNTED_SPAN];
  const features = index.getClusters(
    [region.lng - lngSpan, region.lat - latSpan, region.lng + lngSpan, region.lat + latSpan],
    Math.min(Math.floor(zoomLevel), MAX_CLUSTER_ZOOM_LEVEL),
  );
  if (features.length > MAX_MARKER_COUNT) {
    return listMarkers(index, region, zoomLevel - 1);
  }
  return features.map(({ properties, geometry }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    return 'cluster_id' in properties
      ? { clusterId: properties.cluster_id, clubCount: properties.point_count, lat, lng }
      : properties;
  });
}

export function expandCluster(index: PinIndex, clusterId: number) {
  return {
    pins: index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties),
    sharesAddress: index.getClusterExpansionZoom(clusterId) > MAX_CLUSTER_ZOOM_LEVEL,
  };
}
