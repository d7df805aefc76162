import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useDeviceLocation } from '@/contexts/LocationContext';
import type { Coordinates } from '@/lib/api/schema';
import { useFallbackCity } from '@/lib/hooks/location/useReferencePosition';
import { isInView, type MapFrame } from '@/lib/map/geometry';
import { frameArea, frameCircle } from '@/lib/map/searchArea';
import type { MapViewHandle } from '@/lib/services/mapTypes';
import {
  setSearchArea,
  useMapStore,
  type AreaChoice,
  type NamedPosition,
} from '@/lib/stores/mapStore';
import { computeDistanceKm } from '@/lib/utils/distance';
import { MAX_RADIUS_KM } from '@/lib/utils/filters';

import { useAreaPins } from './useAreaPins';
import { useMapCamera } from './useMapCamera';

/** While it follows the device, the list reloads after this distance, and the camera moves after that. */
const FOLLOW_RELOAD_KM = 0.2;
const FOLLOW_REFRAME_KM = 1;

/** Decides which area the map shows: the device's, a chosen city's, or the fallback city's. */
export function useMapArea(mapRef: RefObject<MapViewHandle | null>, frame: MapFrame) {
  const { filters, chosenCity } = useDiscovery();
  const { permission, position } = useDeviceLocation();
  const fallbackCity = useFallbackCity();
  const area = useMapStore((state) => state.area);
  const { pins, arePinsCurrent } = useAreaPins(area, filters);

  /** True until the user picks a city or drags the map. A fix never overrides their choice. */
  const followsDevice = useRef(true);
  const framedDevicePosition = useRef<Coordinates | null>(null);
  const isWaitingToFramePins = useRef(false);
  const camera = useMapCamera({
    mapRef,
    frame,
    radiusKm: filters.radius ?? MAX_RADIUS_KM,
    onUserMove: () => {
      followsDevice.current = false;
      isWaitingToFramePins.current = false;
    },
  });

  function showArea(choice: AreaChoice) {
    setSearchArea(choice);
    isWaitingToFramePins.current = !filters.radius;
    camera.moveCamera(
      filters.radius
        ? frameCircle(choice.centre, filters.radius, frame)
        : frameArea(choice, [], frame),
    );
  }

  function showCity(city: NamedPosition) {
    showArea({ source: 'city', centre: city, cityName: city.name });
  }

  function showDevice(fix: Coordinates) {
    followsDevice.current = true;
    framedDevicePosition.current = fix;
    showArea({ source: 'device', centre: fix });
  }

  const handleCityChoice = useEffectEvent((city: NamedPosition) => {
    followsDevice.current = false;
    showCity(city);
  });
  useEffect(() => {
    if (chosenCity) {
      handleCityChoice(chosenCity);
    }
  }, [chosenCity]);

  const handleFix = useEffectEvent((fix: Coordinates) => {
    const framed = framedDevicePosition.current;
    const latestArea = useMapStore.getState().area;
    if (followsDevice.current && (!framed || computeDistanceKm(framed, fix) > FOLLOW_REFRAME_KM)) {
      showDevice(fix);
    } else if (
      latestArea?.source === 'device' &&
      computeDistanceKm(latestArea.centre, fix) > FOLLOW_RELOAD_KM
    ) {
      setSearchArea({ source: 'device', centre: fix });
    }
  });
  useEffect(() => {
    if (position) {
      handleFix(position);
    }
  }, [position]);

  const isDenied = permission === 'denied' || permission === 'blocked';
  const needsFallback = fallbackCity !== undefined && !position && (isDenied || area === null);
  const showFallbackCity = useEffectEvent(() => {
    if (fallbackCity && followsDevice.current && area?.cityName !== fallbackCity.name) {
      framedDevicePosition.current = null;
      showCity(fallbackCity);
    }
  });
  useEffect(() => {
    if (needsFallback) {
      showFallbackCity();
    }
  }, [needsFallback]);

  const framePins = useEffectEvent(() => {
    // An effect above can have replaced this render's area already.
    if (isWaitingToFramePins.current && area && pins && area === useMapStore.getState().area) {
      isWaitingToFramePins.current = false;
      camera.moveCamera(frameArea(area, pins, frame));
    }
  });
  useEffect(() => {
    if (arePinsCurrent) {
      framePins();
    }
  }, [area, arePinsCurrent]);

  const filtersKey = JSON.stringify(filters);
  const revealedFiltersKey = useRef(filtersKey);
  const revealFilteredPins = useEffectEvent(() => {
    const hasPinInView = pins?.some((pin) => isInView(pin, camera.region, frame));
    if (area && pins?.length && !hasPinInView && !filters.radius) {
      camera.moveCamera(frameArea(area, pins, frame));
    }
  });
  useEffect(() => {
    if (arePinsCurrent && filtersKey !== revealedFiltersKey.current) {
      revealedFiltersKey.current = filtersKey;
      revealFilteredPins();
    }
  }, [filtersKey, arePinsCurrent]);

  const frameRadius = useEffectEvent((radiusKm: number) => {
    if (area) {
      camera.moveCamera(frameCircle(area.centre, radiusKm, frame));
    }
  });
  useEffect(() => {
    if (filters.radius) {
      frameRadius(filters.radius);
    }
  }, [filters.radius]);

  return { area, pins, camera, showDevice };
}
