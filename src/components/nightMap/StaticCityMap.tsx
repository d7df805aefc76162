import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, SCREEN_MARGIN } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { NightMapClub } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { frameCity, type CityGroup } from '@/lib/utils/nightMap';

export const STATIC_MAP_HEIGHT = 240;

const MAX_DOT_COUNT = 50;
const DOT_SIZE = 12;
const HALO_SIZE = 26;

/** A decorative map with a dot for each of the user's latest clubs in a city. It takes no touches. */
export function StaticCityMap({ cityGroup }: { cityGroup: CityGroup }) {
  const { MapView } = useServices().map;
  const { scheme } = useTheme();
  const { t } = useTranslation('profile');
  const favouriteIds = new Set(useCurrentUser()?.favouriteClubIds);
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const region = frameCity(cityGroup, {
    width,
    height: STATIC_MAP_HEIGHT,
    coveredTop: 0,
    coveredBottom: 0,
  });

  return (
    <View aria-hidden>
      <MapView
        // The region is read once.
        key={JSON.stringify(region)}
        isInteractive={false}
        initialRegion={region}
        colorScheme={scheme}
        accessibilityLabel={t('nightMap.mapLabel')}
        style={styles.map}
      >
        {cityGroup.clubs.slice(0, MAX_DOT_COUNT).map((club) => {
          const isFavourite = favouriteIds.has(club.id);
          return (
            <ClubDot key={[club.id, isFavourite].join()} club={club} isFavourite={isFavourite} />
          );
        })}
      </MapView>
    </View>
  );
}

function ClubDot({ club, isFavourite }: { club: NightMapClub; isFavourite: boolean }) {
  const { Marker } = useServices().map;
  const { colors } = useTheme();
  const backgroundColor = isFavourite ? colors.favourite : colors.accentGraphic;

  return (
    <Marker
      lat={club.lat}
      lng={club.lng}
      width={HALO_SIZE}
      height={HALO_SIZE}
      anchor="center"
      accessibilityLabel={club.name}
    >
      <View style={styles.marker}>
        <View style={[styles.halo, { backgroundColor }]} />
        <View style={[styles.dot, { backgroundColor, borderColor: colors.background }]} />
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  map: { height: STATIC_MAP_HEIGHT },
  marker: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.capsule, opacity: 0.2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: radii.capsule },
});
