import { useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getVisibleCentre, type MapFrame } from '@/lib/map/geometry';
import { hasLeftArea, hasSameCentre } from '@/lib/map/searchArea';
import type { MapRegion, MapViewHandle } from '@/lib/services/mapTypes';
import { setSearchArea, useMapStore } from '@/lib/stores/mapStore';

const MOVE_DURATION_MS = 800;
const MOVE_TIMEOUT_MS = MOVE_DURATION_MS + 400;
/** Shown on a first launch, until a fix or the hotspots arrive. */
const EUROPE_REGION: MapRegion = { lat: 50, lng: 10, latDelta: 40, lngDelta: 40 };

interface MapCameraOptions {
  mapRef: RefObject<MapViewHandle | null>;
  frame: MapFrame;
  radiusKm: number;
  onUserMove: () => void;
}

/** Moves and remembers the camera, and loads the area that the user drags it to. */
export function useMapCamera({ mapRef, frame, radiusKm, onUserMove }: MapCameraOptions) {
  const region = useMapStore((state) => state.camera) ?? EUROPE_REGION;
  const [initialRegion] = useState(region);
  const prefersReducedMotion = useReducedMotion();
  const settledRegion = useRef(region);
  const loadedRegion = useRef(region);
  const ownMove = useRef<{ target: MapRegion; expiresAt: number } | null>(null);

  function moveCamera(target: MapRegion) {
    // Storing the target first mounts its markers while the camera is on its way.
    useMapStore.setState({ camera: target });
    loadedRegion.current = target;
    ownMove.current = { target, expiresAt: Date.now() + MOVE_TIMEOUT_MS };
    mapRef.current?.moveToRegion(target, prefersReducedMotion ? 0 : MOVE_DURATION_MS);
  }

  /** Apple Maps does not say what caused a move, so the app's own moves are recognised instead. */
  function handleRegionSettle(to: MapRegion) {
    const from = settledRegion.current;
    settledRegion.current = to;
    const hasArrived = ownMove.current !== null && hasSameCentre(to, ownMove.current.target);
    if (ownMove.current && !hasArrived && Date.now() < ownMove.current.expiresAt) {
      return;
    }
    ownMove.current = null;
    useMapStore.setState({ camera: to });
    // On a first launch, the first report only confirms the initial region.
    if (
      from === EUROPE_REGION ||
      hasSameCentre(to, loadedRegion.current) ||
      hasSameCentre(to, from)
    ) {
      return;
    }
    onUserMove();
    if (hasLeftArea({ loaded: loadedRegion.current, from, to }, frame, radiusKm)) {
      loadedRegion.current = to;
      setSearchArea({ source: 'map', centre: getVisibleCentre(to, frame) });
    }
  }

  return { initialRegion, region, moveCamera, handleRegionSettle };
}
