import type { Coordinates } from '@/lib/api/schema';
import type { MapRegion } from '@/lib/services/mapTypes';
import { roundCoordinates } from '@/lib/utils/distance';

import { createPersistedStore } from './createPersistedStore';

/** About 10 m. */
const CENTRE_DECIMAL_COUNT = 4;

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

export type AreaChoice = Omit<SearchArea, 'pinsCentre'>;

export function setSearchArea(choice: AreaChoice): void {
  const centre = roundCoordinates(choice.centre, CENTRE_DECIMAL_COUNT);
  useMapStore.setState(({ area }) => ({
    area: { ...choice, centre, pinsCentre: area?.pinsCentre ?? centre },
  }));
}
