import type { Coordinates } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/services/mapTypes';

import { createPersistedStore } from './createPersistedStore';

export interface NamedPosition extends Coordinates {
  name: string;
}

/** What the map's list and pins are loaded for. */
export interface SearchArea {
  source: 'device' | 'city' | 'map';
  centre: Coordinates;
  /** Set when `source` is `city`. */
  cityName?: string;
  /** The pins cover a wide circle, so their centre follows `centre` only after a long move. */
  pinsCentre: Coordinates;
}

interface MapState {
  area: SearchArea | null;
  camera: MapRegion | null;
  lastCity: NamedPosition | null;
}

/** Lets the map open where it was left, on cached clubs. */
export const useMapStore = createPersistedStore<MapState>('map', {
  area: null,
  camera: null,
  lastCity: null,
});
