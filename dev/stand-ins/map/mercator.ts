import type { Coordinates } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/services/mapTypes';

const WORLD_SIZE_AT_ZOOM_0 = 256;
const MIN_ZOOM = 2;
const MAX_ZOOM = 20;
const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_KM = 40_075;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The centre in Web Mercator units (0 to 1, from the north-west corner) and the zoom level. */
export interface Camera extends Point {
  zoom: number;
}

export type Viewport = Camera & Size;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latRadians = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the shortest equivalent of a horizontal offset in a world that repeats every unit. */
function wrapOffset(offset: number): number {
  return offset - Math.round(offset);
}

/** Returns the width of the whole world in pixels. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function getPixelsPerKm(zoom: number, lat: number): number {
  return getWorldSize(zoom) / (EQUATOR_LENGTH_KM * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** Returns the closest camera that shows all of `region` in a view of `size`. */
export function fitRegion(region: MapRegion, size: Size): Camera {
  const north = projectCoordinates({ ...region, lat: region.lat + region.latDelta / 2 });
  const south = projectCoordinates({ ...region, lat: region.lat - region.latDelta / 2 });
  const worldSize = Math.min(
    size.width / (region.lngDelta / 360),
    size.height / (south.y - north.y),
  );
  const zoom = clampValue(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, MAX_ZOOM);
  return { ...projectCoordinates(region), zoom };
}

export function getVisibleRegion({ x, y, zoom, width, height }: Viewport): MapRegion {
  const worldSize = getWorldSize(zoom);
  const halfHeight = height / 2 / worldSize;
  return {
    lat: unprojectLatitude(y),
    lng: wrapOffset(x - 0.5) * 360,
    latDelta: unprojectLatitude(y - halfHeight) - unprojectLatitude(y + halfHeight),
    lngDelta: (width / worldSize) * 360,
  };
}

/** Returns the pixel position of `coordinates`, measured from the view's top left corner. */
export function getViewPoint(viewport: Viewport, coordinates: Coordinates): Point {
  const worldSize = getWorldSize(viewport.zoom);
  const { x, y } = projectCoordinates(coordinates);
  return {
    x: viewport.width / 2 + wrapOffset(x - viewport.x) * worldSize,
    y: viewport.height / 2 + (y - viewport.y) * worldSize,
  };
}

/** Moves the map's content by `offset` pixels. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    ...viewport,
    x: viewport.x - offset.x / worldSize,
    y: clampValue(viewport.y - offset.y / worldSize, 0, 1),
  };
}

/** Zooms by `zoomDelta` levels, keeping the coordinates under the view point `focus` fixed. */
export function zoomViewport(viewport: Viewport, zoomDelta: number, focus: Point): Viewport {
  const offset = { x: focus.x - viewport.width / 2, y: focus.y - viewport.height / 2 };
  const centredOnFocus = panViewport(viewport, { x: -offset.x, y: -offset.y });
  const zoom = clampValue(viewport.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return panViewport({ ...centredOnFocus, zoom }, offset);
}

export function interpolateCamera(start: Camera, end: Camera, progress: number): Camera {
  return {
    x: start.x + wrapOffset(end.x - start.x) * progress,
    y: start.y + (end.y - start.y) * progress,
    zoom: start.zoom + (end.zoom - start.zoom) * progress,
  };
}
