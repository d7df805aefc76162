import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Circle as PlatformCircle, Marker as PlatformMarker } from 'react-native-maps';

import type { MapCircleProps, MapMarkerProps } from '../../mapTypes';

/** The layout event can precede the native mount, so tracking continues for this long after it. */
const TRACKING_AFTER_LAYOUT_MS = 300;
const CIRCLE_STROKE_WIDTH = 1.5;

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
  const [hasLayout, setHasLayout] = useState(false);
  // While it tracks changes, Android redraws the marker's view into a bitmap repeatedly.
  const [isTrackingChanges, setIsTrackingChanges] = useState(true);
  const isBottomAnchored = anchor === 'bottom';

  useEffect(() => {
    if (!hasLayout) {
      return;
    }
    const timer = setTimeout(() => setIsTrackingChanges(false), TRACKING_AFTER_LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <PlatformMarker
      coordinate={{ latitude: lat, longitude: lng }}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -height / 2 : 0 }}
      zIndex={zIndex}
      tracksViewChanges={isTrackingChanges}
      onPress={() => onPress?.()}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        accessibilityLabel={accessibilityLabel}
        collapsable={false}
        style={{ width, height }}
        onLayout={() => setHasLayout(true)}
      >
        {children}
      </View>
    </PlatformMarker>
  );
}

export function Circle({ lat, lng, radiusKm, strokeColor, fillColor }: MapCircleProps) {
  return (
    <PlatformCircle
      center={{ latitude: lat, longitude: lng }}
      radius={radiusKm * 1000}
      strokeWidth={CIRCLE_STROKE_WIDTH}
      strokeColor={strokeColor}
      fillColor={fillColor}
    />
  );
}
