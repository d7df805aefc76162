import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radiusFill } from '@/constants/palettes';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useDeviceLocation } from '@/contexts/LocationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ClubPin, Coordinates } from '@/lib/api/schema';
import type { useMapCamera } from '@/lib/hooks/discovery/useMapCamera';
import { usePinClusters } from '@/lib/hooks/discovery/usePinClusters';
import { listMarkers } from '@/lib/map/clustering';
import { getZoomLevel, type MapFrame } from '@/lib/map/geometry';
import { isZoomedFarOut } from '@/lib/map/searchArea';
import type { MapViewHandle } from '@/lib/services/mapTypes';

import { ClubMarkers } from './ClubMarkers';
import { HotspotMarkers } from './HotspotMarkers';
import { SharedAddressSheet } from './SharedAddressSheet';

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
  const { index, openCluster, sharedAddressPins, closeSharedAddress } = usePinClusters(
    pins,
    frame,
    camera.moveCamera,
  );
  const zoomLevel = getZoomLevel(camera.region, frame);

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
        <SharedAddressSheet pins={sharedAddressPins} onClose={closeSharedAddress} />
      )}
    </>
  );
}
