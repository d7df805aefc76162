import './map.css';

import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type CSSProperties,
  type MouseEvent,
} from 'react';
import { View } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import type { MapViewProps } from '@/lib/services/mapTypes';

import { PositionDot, ViewportContext } from './MapOverlays';
import { getVisibleRegion, getWorldSize, zoomViewport, type Viewport } from './mercator';
import { getEventPoint, useMapGestures } from './useMapGestures';
import { useViewport } from './useViewport';

const PATTERN_SIZE = 720;
const SETTLE_DELAY_MS = 100;
const DOUBLE_CLICK_ZOOM_DURATION_MS = 250;

/** The street pattern pans and scales with the map, and restarts at each zoom level. */
function getPatternStyle(viewport: Viewport, colorScheme: ColorScheme): CSSProperties {
  const worldSize = getWorldSize(viewport.zoom);
  const patternSize = PATTERN_SIZE * 2 ** (viewport.zoom - Math.round(viewport.zoom));
  const left = (viewport.width / 2 - viewport.x * worldSize) % patternSize;
  const top = (viewport.height / 2 - viewport.y * worldSize) % patternSize;
  return {
    colorScheme,
    backgroundImage: `url(/map-${colorScheme}.png)`,
    backgroundSize: patternSize,
    backgroundPosition: `${left}px ${top}px`,
  };
}

/** A Web Mercator view over a schematic pattern: positions are real, the streets are not. */
export function MapView({
  ref,
  initialRegion,
  colorScheme,
  accessibilityLabel,
  devicePosition,
  isInteractive = true,
  style,
  onRegionSettle,
  children,
}: MapViewProps) {
  const { viewport, isAnimating, setSize, updateViewport, animateCamera, moveToRegion } =
    useViewport(initialRegion);
  const { isDragging, gestureHandlers } = useMapGestures(updateViewport);
  const isMoving = isAnimating || isDragging;
  const region = viewport ? getVisibleRegion(viewport) : initialRegion;

  useImperativeHandle(ref, () => ({ moveToRegion }));

  const reportRegion = useEffectEvent(() => onRegionSettle?.(region));
  useEffect(() => {
    if (!viewport || isMoving) {
      return;
    }
    const timer = setTimeout(() => reportRegion(), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewport, isMoving]);

  function handleDoubleClick(event: MouseEvent) {
    if (viewport) {
      const zoomedViewport = zoomViewport(viewport, 1, getEventPoint(event));
      animateCamera(viewport, zoomedViewport, DOUBLE_CLICK_ZOOM_DURATION_MS);
    }
  }

  return (
    <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {viewport && (
        <div
          role={isInteractive ? 'region' : 'img'}
          aria-label={accessibilityLabel}
          className={isInteractive ? 'map' : 'map static'}
          style={getPatternStyle(viewport, colorScheme)}
          data-lat={region.lat}
          data-lng={region.lng}
          data-zoom={viewport.zoom}
          data-moving={isMoving}
          onDoubleClick={handleDoubleClick}
          {...gestureHandlers}
        >
          <ViewportContext value={viewport}>
            {devicePosition && <PositionDot lat={devicePosition.lat} lng={devicePosition.lng} />}
            {children}
          </ViewportContext>
        </div>
      )}
    </View>
  );
}
