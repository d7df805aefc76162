import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { PositionMap } from '@/components/clubs/PositionMap';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import type { ClubSummary } from '@/lib/api/schema';
import { useDirections } from '@/lib/hooks/location/useDirections';
import { formatWebsite } from '@/lib/utils/clubFacts';
import { formatAddress } from '@/lib/utils/clubText';
import { showToast } from '@/lib/utils/toast';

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
      <ListGroup
        picture={
          map.isAvailable && (
            <PositionMap
              position={club}
              accessibilityLabels={{
                map: t('location.map', { name: club.name }),
                pin: t('location.pin'),
              }}
            />
          )
        }
      >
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
