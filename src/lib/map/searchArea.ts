import type { Coordinates } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/services/mapTypes';
import type { SearchArea } from '@/lib/stores/mapStore';
import { computeDistanceKm, sortByDistance } from '@/lib/utils/distance';

import {
  framePoints,
  getVisibleCentre,
  getWidthKm,
  getZoomLevel,
  mirrorPoint,
  type MapFrame,
} from './geometry';

/** Further out than this, the map shows hotspots instead of clubs. */
const MIN_CLUB_ZOOM_LEVEL = 7;
const MIN_FRAME_WIDTH_KM = 1.5;
const EMPTY_FRAME_WIDTH_KM = 9;
const FRAMED_NEARBY_CLUB_COUNT = 6;
/** Clubs beyond this distance from a city's centre are in other towns. */
const CITY_RADIUS_KM = 15;
/** As many as the list shows. With more, a dense city would open as a few large clusters. */
const FRAMED_CITY_CLUB_COUNT = 20;
const MIN_RELOAD_DISTANCE_KM = 0.6;
const RELOAD_SHARE_OF_WIDTH = 0.4;
const MIN_ZOOM_CHANGE = 0.2;

export function isZoomedFarOut(region: MapRegion, frame: MapFrame): boolean {
  return getZoomLevel(region, frame) < MIN_CLUB_ZOOM_LEVEL;
}

/** Frames the device in the middle of its nearest clubs, or a city's centre with its clubs. */
export function frameArea(
  area: Pick<SearchArea, 'source' | 'centre'>,
  clubs: Coordinates[],
  frame: MapFrame,
): MapRegion {
  if (clubs.length === 0) {
    return framePoints([area.centre], frame, EMPTY_FRAME_WIDTH_KM);
  }
  const nearestFirst = sortByDistance(clubs, area.centre);
  const points =
    area.source === 'device'
      ? nearestFirst
          .slice(0, FRAMED_NEARBY_CLUB_COUNT)
          .flatMap((club) => [club, mirrorPoint(club, area.centre)])
      : nearestFirst
          .filter(({ distanceKm }, index) => index === 0 || distanceKm <= CITY_RADIUS_KM)
          .slice(0, FRAMED_CITY_CLUB_COUNT);
  return framePoints([area.centre, ...points], frame, MIN_FRAME_WIDTH_KM);
}

export function frameCircle(centre: Coordinates, radiusKm: number, frame: MapFrame): MapRegion {
  const corner = {
    lat: centre.lat + radiusKm / getWidthKm({ lat: 0, lngDelta: 1 }),
    lng: centre.lng + radiusKm / getWidthKm({ lat: centre.lat, lngDelta: 1 }),
  };
  return framePoints([centre, corner, mirrorPoint(corner, centre)], frame, MIN_FRAME_WIDTH_KM);
}

interface CameraMove {
  /** The camera that the current area was loaded for. */
  loaded: MapRegion;
  from: MapRegion;
  to: MapRegion;
}

/** A pan of a good part of the screen leaves the area. A zoom does so only if it ends far away. */
export function hasLeftArea(
  { loaded, from, to }: CameraMove,
  frame: MapFrame,
  radiusKm: number,
): boolean {
  if (isZoomedFarOut(to, frame)) {
    return false;
  }
  const isZoom = Math.abs(getZoomLevel(to, frame) - getZoomLevel(from, frame)) > MIN_ZOOM_CHANGE;
  const panLimitKm = isZoom ? Infinity : getWidthKm(to) * RELOAD_SHARE_OF_WIDTH;
  const limitKm = Math.max(Math.min(panLimitKm, radiusKm / 2), MIN_RELOAD_DISTANCE_KM);
  return computeDistanceKm(getVisibleCentre(loaded, frame), getVisibleCentre(to, frame)) > limitKm;
}

/** Native maps report a region slightly different from the one that they were given. */
export function hasSameCentre(a: MapRegion, b: MapRegion): boolean {
  return computeDistanceKm(a, b) < Math.min(getWidthKm(a), getWidthKm(b)) / 10;
}

export function spansSeveralCities(clubs: { city: string }[]): boolean {
  return new Set(clubs.map(({ city }) => city)).size > 1;
}
