import type { Coordinates } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/services/mapTypes';

const EQUATOR_KM = 40_075;
/** The width of the world in points at zoom level 0. */
export const TILE_SIZE = 256;
/** Keeps a framed pin clear of the edges and of the map's buttons. */
const FRAME_PADDING = { horizontal: 76, vertical: 44 };
const MIN_EDGE_DISTANCE = 32;
const MIN_FRAMED_HEIGHT = 90;
const MAX_MERCATOR_LAT = 85;

/** The map view in points. Controls and the list cover `coveredTop` and `coveredBottom` of it. */
export interface MapFrame {
  width: number;
  height: number;
  coveredTop: number;
  coveredBottom: number;
}

/** Web Mercator: y runs from 0 in the north to 1 in the south. */
function projectLat(lat: number): number {
  const radians = (Math.min(Math.max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT) * Math.PI) / 180;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLat(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

function wrapLng(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

function getWorldSize(region: MapRegion, frame: MapFrame): number {
  return (360 / region.lngDelta) * frame.width;
}

/** How far the centre of the uncovered part lies below the centre of the view, in points. */
function getVisibleOffset(frame: MapFrame): number {
  return (frame.coveredTop - frame.coveredBottom) / 2;
}

export function getZoomLevel(region: MapRegion, frame: MapFrame): number {
  return Math.log2(getWorldSize(region, frame) / TILE_SIZE);
}

export function getWidthKm({ lat, lngDelta }: Pick<MapRegion, 'lat' | 'lngDelta'>): number {
  return (lngDelta / 360) * EQUATOR_KM * Math.cos((lat * Math.PI) / 180);
}

export function getVisibleCentre(region: MapRegion, frame: MapFrame): Coordinates {
  const y = projectLat(region.lat) + getVisibleOffset(frame) / getWorldSize(region, frame);
  return { lat: unprojectLat(y), lng: wrapLng(region.lng) };
}

/** Reports whether `point` is in the uncovered part, far enough from its edges to show a whole pin. */
export function isInView(point: Coordinates, region: MapRegion, frame: MapFrame): boolean {
  const worldSize = getWorldSize(region, frame);
  const x = frame.width / 2 + (wrapLng(point.lng - region.lng) / 360) * worldSize;
  const y = frame.height / 2 + (projectLat(point.lat) - projectLat(region.lat)) * worldSize;
  const edgeDistances = [
    x,
    frame.width - x,
    y - frame.coveredTop,
    frame.height - frame.coveredBottom - y,
  ];
  return Math.min(...edgeDistances) >= MIN_EDGE_DISTANCE;
}

/** Returns the region that fits `points` into the uncovered part, at least `minWidthKm` wide. */
export function framePoints(points: Coordinates[], frame: MapFrame, minWidthKm: number): MapRegion {
  const [origin] = points;
  if (!origin) {
    throw new Error('framePoints needs at least one point');
  }
  // Offsets from one point stay continuous across the antimeridian.
  const xs = points.map(({ lng }) => wrapLng(lng - origin.lng) / 360);
  const ys = points.map(({ lat }) => projectLat(lat));
  const [west, east, north, south] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];

  const visibleHeight = frame.height - frame.coveredTop - frame.coveredBottom;
  // On a small phone, the full padding would leave little of the uncovered part.
  const framedHeight = Math.max(visibleHeight - 2 * FRAME_PADDING.vertical, MIN_FRAMED_HEIGHT);
  const worldSize = Math.min(
    (frame.width - 2 * FRAME_PADDING.horizontal) / (east - west),
    framedHeight / (south - north),
    (frame.width * getWidthKm({ lat: origin.lat, lngDelta: 360 })) / minWidthKm,
  );
  const centreY = (north + south) / 2 - getVisibleOffset(frame) / worldSize;
  const halfHeight = frame.height / 2 / worldSize;

  return {
    lat: unprojectLat(centreY),
    lng: wrapLng(origin.lng + (west + east) * 180),
    latDelta: unprojectLat(centreY - halfHeight) - unprojectLat(centreY + halfHeight),
    lngDelta: (frame.width / worldSize) * 360,
  };
}

/** Returns the point opposite `point`. Framing both keeps `centre` in the middle. */
export function mirrorPoint(point: Coordinates, centre: Coordinates): Coordinates {
  return { lat: 2 * centre.lat - point.lat, lng: wrapLng(2 * centre.lng - point.lng) };
}

/** Keeps each point whose label of `size` would not overlap that of an earlier kept point. */
export function dropOverlappingPoints<Point extends Coordinates>(
  points: Point[],
  zoomLevel: number,
  size: { width: number; height: number },
): Point[] {
  const worldSize = TILE_SIZE * 2 ** zoomLevel;
  const keptPoints: Point[] = [];
  for (const point of points) {
    const overlaps = (other: Point) =>
      (Math.abs(wrapLng(other.lng - point.lng)) / 360) * worldSize < size.width &&
      Math.abs(projectLat(other.lat) - projectLat(point.lat)) * worldSize < size.height;
    if (!keptPoints.some(overlaps)) {
      keptPoints.push(point);
    }
  }
  return keptPoints;
}
