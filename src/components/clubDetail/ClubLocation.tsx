import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ClubSummary } from '@/lib/api/schema';
import { useDirections } from '@/lib/hooks/useDirections';
import { formatWebsite } from '@/lib/utils/clubFacts';
import { formatAddress } from '@/lib/utils/clubText';
import { showToast } from '@/lib/utils/toast';

const MAP_HEIGHT = 132;
const MAP_SPAN_DEGREES = 0.004;
const PIN_SIZE = 40;

interface ClubLocationProps {
  club: ClubSummary;
  website?: string;
}

export function ClubLocation({ club, website = '' }: ClubLocationProps) {
  const { map, links } = useServices();
  const { t } = useTranslation('clubDetail');
  const openDirections = useDirections();

  function openWebsite() {
    links.openUrl(website).catch(() => showToast('error', t('location.websiteFailed')));
  }

  return (
    <View>
      <SectionHeader title={t('location.title')} />
      <ListGroup>
        {map.isAvailable && <StaticMap club={club} />}
        <ListRow
          icon={MapPinIcon}
          label={formatAddress(club)}
          description={t('location.directions')}
          onPress={() => openDirections(club)}
        />
        {website !== '' && (
          <ListRow
            icon={GlobeAltIcon}
            label={t('location.website')}
            value={formatWebsite(website)}
            onPress={openWebsite}
          />
        )}
      </ListGroup>
    </View>
  );
}

function StaticMap({ club: { name, lat, lng } }: { club: ClubSummary }) {
  const { MapView, Marker } = useServices().map;
  const { scheme } = useTheme();
  const { t } = useTranslation('clubDetail');

  return (
    <MapView
      // The region is read once, and a manager can move the club.
      key={`${lat},${lng}`}
      isInteractive={false}
      initialRegion={{ lat, lng, latDelta: MAP_SPAN_DEGREES, lngDelta: MAP_SPAN_DEGREES }}
      colorScheme={scheme}
      accessibilityLabel={t('location.map', { name })}
      style={styles.map}
    >
      <Marker
        lat={lat}
        lng={lng}
        width={PIN_SIZE}
        height={PIN_SIZE}
        anchor="bottom"
        accessibilityLabel={t('location.pin')}
      >
        <Icon icon={Logo} size={PIN_SIZE} color="accentText" />
      </Marker>
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
});
