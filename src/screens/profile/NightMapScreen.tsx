import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { useBottomClearance } from '@/components/layout/useBottomClearance';
import { NightMapRow } from '@/components/nightMap/NightMapRow';
import { NightMapView, type NightMapHandle } from '@/components/nightMap/NightMapView';
import { EmptyCollection } from '@/components/profile/EmptyCollection';
import { Divider } from '@/components/ui/Divider';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RadioChips } from '@/components/ui/RadioChips';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { NightMapClub } from '@/lib/api/schema';
import { useActivity } from '@/lib/hooks/account/useActivity';
import { groupClubsByCity } from '@/lib/utils/nightMap';

const SKELETON_HEIGHT = 400;

export function NightMapScreen() {
  const { t } = useTranslation('profile');
  const query = useActivity();

  return (
    <Screen header={{ title: t('nightMap.title') }}>
      {query.data ? (
        <ClubsByCity clubs={query.data.clubs} />
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton height={SKELETON_HEIGHT} radius={0} />} />
      )}
    </Screen>
  );
}

function ClubsByCity({ clubs }: { clubs: NightMapClub[] }) {
  const { map } = useServices();
  const { t } = useTranslation('profile');
  const paddingBottom = useBottomClearance();
  const mapRef = useRef<NightMapHandle>(null);
  const [selectedCity, setSelectedCity] = useState<string>();
  const cityGroups = groupClubsByCity(clubs);
  const selectedGroup = cityGroups.find(({ city }) => city === selectedCity) ?? cityGroups[0];

  function selectCity(city: string) {
    const cityGroup = cityGroups.find((group) => group.city === city);
    setSelectedCity(city);
    if (cityGroup) {
      mapRef.current?.showCity(cityGroup);
    }
  }

  if (!selectedGroup) {
    return <EmptyCollection collection="nightMap" />;
  }
  return (
    <>
      <View style={styles.chips}>
        <RadioChips
          options={cityGroups.map(({ city }) => city)}
          value={selectedGroup.city}
          accessibilityLabel={t('nightMap.cities')}
          getLabel={(city) => city}
          onChange={selectCity}
        />
      </View>
      {map.isAvailable && (
        <NightMapView ref={mapRef} clubs={clubs} initialCityGroup={selectedGroup} />
      )}
      <FlashList
        // Each city's list starts at its top.
        key={selectedGroup.city}
        data={selectedGroup.clubs}
        keyExtractor={(club) => club.id}
        renderItem={({ item }) => <NightMapRow club={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <SectionHeader
            title={selectedGroup.city}
            detail={t('clubCount', { count: selectedGroup.clubs.length })}
          />
        }
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingTop: spacing.sm,
          paddingBottom,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
