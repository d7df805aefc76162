import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ClubMarkers } from '@/components/map/ClubMarkers';
import { SharedAddressSheet } from '@/components/map/SharedAddressSheet';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { NightMapClub } from '@/lib/api/schema';
import { usePinClusters } from '@/lib/hooks/discovery/usePinClusters';
import { listMarkers } from '@/lib/map/clustering';
import { getZoomLevel } from '@/lib/map/geometry';
import type { MapRegion, MapViewHandle } from '@/lib/services/mapTypes';
import { frameCity, type CityGroup } from '@/lib/utils/nightMap';

const WINDOW_HEIGHT_FRACTION = 0.48;
const MOVE_DURATION_MS = 600;

export interface NightMapHandle {
  showCity(cityGroup: CityGroup): void;
}

interface NightMapViewProps {
  ref: Ref<NightMapHandle>;
  /** The clubs of every city, so that zooming out reveals them all. */
  clubs: NightMapClub[];
  initialCityGroup: CityGroup;
}

export function NightMapView({ ref, clubs, initialCityGroup }: NightMapViewProps) {
  const { MapView } = useServices().map;
  const { scheme } = useTheme();
  const { t } = useTranslation('profile');
  const { width, height } = useWindowDimensions();
  const frame = { width, height: height * WINDOW_HEIGHT_FRACTION, coveredTop: 0, coveredBottom: 0 };
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => frameCity(initialCityGroup, frame));
  const [region, setRegion] = useState(initialRegion);

  function moveCamera(targetRegion: MapRegion) {
    mapRef.current?.moveToRegion(targetRegion, MOVE_DURATION_MS);
  }

  const { index, openCluster, sharedAddressPins, closeSharedAddress } = usePinClusters(
    clubs,
    frame,
    moveCamera,
  );
  useImperativeHandle(ref, () => ({
    showCity: (cityGroup) => moveCamera(frameCity(cityGroup, frame)),
  }));

  return (
    <>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        colorScheme={scheme}
        accessibilityLabel={t('nightMap.mapLabel')}
        onRegionSettle={setRegion}
        style={{ height: frame.height }}
      >
        <ClubMarkers
          markers={listMarkers(index, region, getZoomLevel(region, frame))}
          onClusterPress={openCluster}
        />
      </MapView>
      {sharedAddressPins && (
        <SharedAddressSheet pins={sharedAddressPins} onClose={closeSharedAddress} />
      )}
    </>
  );
}
