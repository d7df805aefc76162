import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PlatformMapView from 'react-native-maps';

import type { MapRegion, MapViewProps } from '../../mapTypes';
import { convertFromPlatformRegion, convertToPlatformRegion, isDistantRegion } from './regions';

/** Google's counterpart of `showsPointsOfInterests={false}`: only club pins mark venues. */
const googleMapStyle = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

/** Apple Maps on iOS and Google Maps on Android. */
export function MapView({ initialRegion, onRegionSettle, ...props }: MapViewProps) {
  const [settledRegion, setSettledRegion] = useState(initialRegion);

  function handleRegionSettle(region: MapRegion) {
    setSettledRegion(region);
    onRegionSettle?.(region);
  }

  // Android reads the colour scheme only when it creates the map, so a change remounts it.
  return (
    <MapInstance
      key={props.colorScheme}
      {...props}
      settledRegion={settledRegion}
      onRegionSettle={handleRegionSettle}
    />
  );
}

interface MapInstanceProps extends Omit<MapViewProps, 'initialRegion'> {
  settledRegion: MapRegion;
  onRegionSettle: (region: MapRegion) => void;
}

function MapInstance({
  ref,
  settledRegion,
  colorScheme,
  accessibilityLabel,
  devicePosition,
  isInteractive = true,
  attributionInset = 0,
  style,
  onRegionSettle,
  children,
}: MapInstanceProps) {
  const [initialRegion] = useState(() => convertToPlatformRegion(settledRegion));
  const mapRef = useRef<PlatformMapView>(null);
  const [canSetPadding, setCanSetPadding] = useState(false);
  const isMapReady = useRef(false);
  const latestRegion = useRef(settledRegion);
  const hasLayout = useRef(false);
  const pendingMove = useRef<{ region: MapRegion; durationMs: number } | null>(null);

  /** Android discards a move before the map is ready, and throws on one before layout. */
  function applyPendingMove() {
    if (pendingMove.current && isMapReady.current && hasLayout.current) {
      const { region, durationMs } = pendingMove.current;
      pendingMove.current = null;
      mapRef.current?.animateToRegion(convertToPlatformRegion(region), durationMs);
    }
  }

  function handleMapReady() {
    if (isMapReady.current) {
      // Android has recreated the map of a screen that was covered, with the camera of that moment.
      pendingMove.current = { region: latestRegion.current, durationMs: 0 };
    }
    isMapReady.current = true;
    setCanSetPadding(true);
    applyPendingMove();
  }

  function handleLayout() {
    hasLayout.current = true;
    applyPendingMove();
  }

  useImperativeHandle(ref, () => ({
    moveToRegion(region, durationMs) {
      // MapKit can skip the animation of a long move, and the library then drops the region event.
      const isDistant = isDistantRegion(settledRegion, region);
      latestRegion.current = region;
      pendingMove.current = { region, durationMs: isDistant ? 0 : durationMs };
      applyPendingMove();
    },
  }));

  return (
    <View style={[style, !isInteractive && styles.static]}>
      <PlatformMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={initialRegion}
        userInterfaceStyle={colorScheme}
        customMapStyle={googleMapStyle}
        // The equal top padding keeps the camera's centre in the middle of the view.
        mapPadding={
          canSetPadding
            ? { top: attributionInset, right: 0, bottom: attributionInset, left: 0 }
            : undefined
        }
        showsUserLocation={Boolean(devicePosition)}
        userLocationPriority="balanced"
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        onMapReady={handleMapReady}
        onLayout={handleLayout}
        onRegionChangeComplete={(region) => {
          latestRegion.current = convertFromPlatformRegion(region);
          onRegionSettle(latestRegion.current);
        }}
      >
        {children}
      </PlatformMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
