import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { AreaClubList } from '@/components/map/AreaClubList';
import { AreaListHeader } from '@/components/map/AreaListHeader';
import { ClubMap } from '@/components/map/ClubMap';
import { HotspotList } from '@/components/map/HotspotList';
import { ListHeading } from '@/components/map/ListHeading';
import { MapButtons } from '@/components/map/MapButtons';
import { MapTopBar } from '@/components/map/MapTopBar';
import { MapWithList } from '@/components/map/MapWithList';
import { QuickFilters } from '@/components/map/QuickFilters';
import { useMapLayout } from '@/components/map/useMapLayout';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useAreaClubs } from '@/lib/hooks/discovery/useAreaClubs';
import { useMapArea } from '@/lib/hooks/discovery/useMapArea';
import { useLocateDevice } from '@/lib/hooks/location/useLocateDevice';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import { isZoomedFarOut } from '@/lib/map/searchArea';
import type { MapViewHandle } from '@/lib/services/mapTypes';
import { countActiveFilters } from '@/lib/utils/filters';

export function MapScreen() {
  const { map } = useServices();
  const { filters } = useDiscovery();
  const { performAction } = useMemberActions();
  const { t } = useTranslation('map');
  const isOnline = useIsOnline();
  const mapRef = useRef<MapViewHandle>(null);
  const layout = useMapLayout();
  const { area, pins, camera, showDevice } = useMapArea(mapRef, layout.frame);
  const areaClubs = useAreaClubs(area?.centre, filters);
  const locateDevice = useLocateDevice(showDevice);
  const addClub = () => performAction({ type: 'addClub', position: area?.centre });

  const topBar = (
    <MapTopBar centre={area?.centre} onLocate={locateDevice} onLayout={layout.measureTopBar} />
  );
  const listHeader = <AreaListHeader area={area} areaClubs={areaClubs} />;
  const { clubs, query } = areaClubs;
  const isAreaEmpty = clubs?.length === 0 && countActiveFilters(filters) === 0;
  const isUnavailable = !clubs && (query.isError || !isOnline);
  const quickFilters = !isAreaEmpty && !isUnavailable && <QuickFilters />;
  const list = <AreaClubList areaClubs={areaClubs} onAddClub={addClub} />;
  const buttons = (
    <MapButtons
      isFollowingDevice={area?.source === 'device'}
      onAddClub={addClub}
      onLocate={locateDevice}
    />
  );

  if (!map.isAvailable) {
    return (
      <View style={styles.screen}>
        {topBar}
        <ScrollContent contentContainerStyle={styles.listOnly}>
          <Notice icon={MapIcon} message={t('unavailable')} />
          <View style={styles.listOnlyHeader}>
            {listHeader}
            {buttons}
          </View>
          {quickFilters}
          {list}
        </ScrollContent>
      </View>
    );
  }
  const showsHotspots = area !== null && isZoomedFarOut(camera.region, layout.frame);
  return (
    <View style={styles.screen}>
      <MapWithList
        layout={layout}
        map={
          <ClubMap
            ref={mapRef}
            frame={layout.frame}
            camera={camera}
            centre={area?.centre}
            pins={pins}
          />
        }
        mapButtons={buttons}
        topBar={topBar}
        listHeader={
          showsHotspots ? (
            <ListHeading title={t('hotspots.title')} summary={t('hotspots.summary')} />
          ) : (
            listHeader
          )
        }
        quickFilters={quickFilters}
        list={showsHotspots ? <HotspotList /> : list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  listOnly: { gap: 0 },
  listOnlyHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.md,
  },
});
