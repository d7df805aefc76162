import { useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radiusFill } from '@/constants/palettes';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useDeviceLocation } from '@/contexts/LocationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ClubPin, Coordinates } from '@/lib/api/schema';
import type { useMapCamera } from '@/lib/hooks/useMapCamera';
import { useStableCallback } from '@/lib/hooks/useStableCallback';
import { createPinIndex, expandCluster, listMarkers } from '@/lib/map/clustering';
import { framePoints, getZoomLevel, type MapFrame } from '@/lib/map/geometry';
import { isZoomedFarOut } from '@/lib/map/searchArea';
import type { MapViewHandle } from '@/lib/services/mapTypes';

import { ClubMarkers } from './ClubMarkers';
import { HotspotMarkers } from './HotspotMarkers';
import { SharedAddressSheet } from './SharedAddressSheet';

const MIN_CLUSTER_FRAME_WIDTH_KM = 0.08;

interface ClubMapProps {
  ref: Ref<MapViewHandle>;
  frame: MapFrame;
  camera: ReturnType<typeof useMapCamera>;
  centre: Coordinates | undefined;
  pins: ClubPin[] | undefined;
}

export function ClubMap({ ref, frame, camera, centre, pins }: ClubMapProps) {
  const { MapView, Circle } = useServices().map;
  const { scheme, colors } = useTheme();
  const { position } = useDeviceLocation();
  const { radius: radiusKm } = useDiscovery().filters;
  const { t } = useTranslation('map');
  const [sharedAddressPins, setSharedAddressPins] = useState<ClubPin[] | null>(null);
  const index = useMemo(() => createPinIndex(pins ?? []), [pins]);
  const zoomLevel = getZoomLevel(camera.region, frame);

  const openCluster = useStableCallback((clusterId: number) => {
    const cluster = expandCluster(index, clusterId);
    if (cluster.sharesAddress) {
      setSharedAddressPins(cluster.pins);
    } else {
      camera.moveCamera(framePoints(cluster.pins, frame, MIN_CLUSTER_FRAME_WIDTH_KM));
    }
  });

  return (
    <>
      <MapView
        ref={ref}
        initialRegion={camera.initialRegion}
        colorScheme={scheme}
        devicePosition={position}
        attributionInset={frame.coveredBottom}
        accessibilityLabel={t('label')}
        onRegionSettle={camera.handleRegionSettle}
        style={StyleSheet.absoluteFill}
      >
        {centre && radiusKm !== undefined && (
          <Circle
            {...centre}
            radiusKm={radiusKm}
            strokeColor={colors.accentGraphic}
            fillColor={radiusFill}
          />
        )}
        {isZoomedFarOut(camera.region, frame) ? (
          <HotspotMarkers zoomLevel={zoomLevel} />
        ) : (
          <ClubMarkers
            markers={listMarkers(index, camera.region, zoomLevel)}
            onClusterPress={openCluster}
          />
        )}
      </MapView>
      {sharedAddressPins && (
        <SharedAddressSheet pins={sharedAddressPins} onClose={() => setSharedAddressPins(null)} />
      )}
    </>
  );
}
