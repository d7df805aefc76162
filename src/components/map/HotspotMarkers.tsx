import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useHotspots } from '@/lib/hooks/discovery/useHotspots';
import { dropOverlappingPoints } from '@/lib/map/geometry';

const MARKER_SIZE = { width: 150, height: 44 };
/** The space that a label of average length takes. */
const LABEL_SIZE = { width: 104, height: 32 };

/** Where labels would overlap, the earlier hotspot is shown. */
export function HotspotMarkers({ zoomLevel }: { zoomLevel: number }) {
  const { Marker } = useServices().map;
  const { colors } = useTheme();
  const { chooseCity } = useDiscovery();
  const { data: hotspots = [] } = useHotspots();
  const { t } = useTranslation('map');

  return dropOverlappingPoints(hotspots, zoomLevel, LABEL_SIZE).map(
    ({ id, city, lat, lng, clubCount }) => (
      <Marker
        key={[id, clubCount].join()}
        lat={lat}
        lng={lng}
        {...MARKER_SIZE}
        anchor="center"
        accessibilityLabel={`${t('hotspot', { city })}, ${t('clubCount', { count: clubCount })}`}
        onPress={() => chooseCity({ name: city, lat, lng })}
      >
        <View style={styles.marker}>
          <View
            style={[
              styles.label,
              { backgroundColor: colors.sheetBackground, borderColor: colors.accentText },
            ]}
          >
            <Text variant="detailStrong" allowFontScaling={false} numberOfLines={1}>
              {city}
            </Text>
            <CountBadge count={clubCount} />
          </View>
        </View>
      </Marker>
    ),
  );
}

const styles = StyleSheet.create({
  marker: { ...MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingLeft: 10,
    borderWidth: 1,
    borderRadius: radii.capsule,
  },
});
