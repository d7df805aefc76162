import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ClubPin, Coordinates } from '@/lib/api/schema';

export const POSITION_MAP_HEIGHT = 132;

const SPAN_DEGREES = 0.003;
const MARKER_SIZE = 40;
const DOT_SIZE = 16;

interface PositionMapProps {
  position: Coordinates;
  /** Other clubs to compare the position with. */
  neighbours?: ClubPin[];
  accessibilityLabels?: { map: string; pin: string };
}

/** A static map of the streets around `position`. Render it only where `map.isAvailable`. */
export function PositionMap({
  position: { lat, lng },
  neighbours = [],
  accessibilityLabels,
}: PositionMapProps) {
  const { MapView, Marker } = useServices().map;
  const { colors, scheme } = useTheme();
  const { t } = useTranslation('clubForm');

  return (
    <MapView
      // The region is read once.
      key={`${lat},${lng}`}
      isInteractive={false}
      initialRegion={{ lat, lng, latDelta: SPAN_DEGREES, lngDelta: SPAN_DEGREES }}
      colorScheme={scheme}
      accessibilityLabel={accessibilityLabels?.map ?? t('position.map')}
      style={styles.map}
    >
      {neighbours.map((club) => (
        <Marker
          key={club.id}
          lat={club.lat}
          lng={club.lng}
          width={DOT_SIZE}
          height={DOT_SIZE}
          anchor="center"
          zIndex={2}
          accessibilityLabel={club.name}
        >
          <View
            style={[
              styles.dot,
              { backgroundColor: colors.warning, borderColor: colors.background },
            ]}
          />
        </Marker>
      ))}
      <Marker
        lat={lat}
        lng={lng}
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        anchor="bottom"
        zIndex={1}
        accessibilityLabel={accessibilityLabels?.pin ?? t('position.pin')}
      >
        <Icon icon={Logo} size={MARKER_SIZE} color="accentText" />
      </Marker>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { height: POSITION_MAP_HEIGHT },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2, borderRadius: DOT_SIZE / 2 },
});
