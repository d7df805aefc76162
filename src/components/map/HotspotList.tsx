import { useTranslation } from 'react-i18next';
import FireIcon from 'react-native-heroicons/solid/FireIcon';

import { ChoiceRow } from '@/components/search/ChoiceRow';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useHotspots } from '@/lib/hooks/discovery/useHotspots';

/** Replaces the list of clubs while the map is zoomed far out. */
export function HotspotList() {
  const { chooseCity } = useDiscovery();
  const { data: hotspots = [] } = useHotspots();
  const { t } = useTranslation('map');

  return hotspots.map(({ id, city, countryName, clubCount, lat, lng }) => (
    <ChoiceRow
      key={id}
      choice={{ name: city, description: countryName, lat, lng }}
      icon={FireIcon}
      iconColor="accentText"
      detail={t('clubCount', { count: clubCount })}
      onChoose={chooseCity}
    />
  ));
}
