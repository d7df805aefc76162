import { createContext, use } from 'react';

import type { Coordinates } from '@/lib/api/schema';
import type { MapCircleProps, MapMarkerProps } from '@/lib/services/mapTypes';

import { getPixelsPerKm, getViewPoint, type Viewport } from './mercator';

export const ViewportContext = createContext<Viewport | null>(null);

function useMapViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (!viewport) {
    throw new Error('A map overlay was rendered outside MapView');
  }
  return viewport;
}

export function Marker({
  lat,
  lng,
  width,
  height,
  anchor,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  const { x, y } = getViewPoint(useMapViewport(), { lat, lng });
  const top = anchor === 'bottom' ? y - height : y - height / 2;
  const style = { left: x - width / 2, top, width, height, zIndex };

  return onPress ? (
    <button
      className="map-marker"
      aria-label={accessibilityLabel}
      style={style}
      onClick={() => onPress()}
    >
      {children}
    </button>
  ) : (
    <div role="img" className="map-marker" aria-label={accessibilityLabel} style={style}>
      {children}
    </div>
  );
}

export function Circle({ lat, lng, radiusKm, strokeColor, fillColor }: MapCircleProps) {
  const viewport = useMapViewport();
  const { x, y } = getViewPoint(viewport, { lat, lng });
  const radius = radiusKm * getPixelsPerKm(viewport.zoom, lat);

  return (
    <svg className="map-circle" data-testid="map-circle" aria-hidden>
      <circle cx={x} cy={y} r={radius} stroke={strokeColor} fill={fillColor} />
    </svg>
  );
}

export function PositionDot({ lat, lng }: Coordinates) {
  const { x, y } = getViewPoint(useMapViewport(), { lat, lng });

  return <div className="map-position" data-testid="map-position" style={{ left: x, top: y }} />;
}
