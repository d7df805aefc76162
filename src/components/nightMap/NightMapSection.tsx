import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { InvitationCard } from '@/components/profile/InvitationCard';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { radii } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { Activity } from '@/lib/api/schema';
import { groupClubsByCity } from '@/lib/utils/nightMap';
import { joinDetails } from '@/lib/utils/text';

import { StaticCityMap } from './StaticCityMap';

const MAX_NAMED_CITIES = 4;

export function NightMapSection({ activity }: { activity: Activity }) {
  const navigation = useNavigation();
  const { map } = useServices();
  const { t } = useTranslation('profile');
  const cityGroups = groupClubsByCity(activity.clubs);
  const [largestCityGroup] = cityGroups;
  const summary = t('nightMap.summary', {
    clubs: t('clubCount', { count: activity.clubs.length }),
    cities: t('cityCount', { count: activity.cityCount }),
  });

  return (
    <View>
      <SectionHeader title={t('nightMap.title')} />
      {largestCityGroup ? (
        <PressableSurface
          accessibilityLabel={joinDetails([t('nightMap.open'), summary], ', ')}
          onPress={() => navigation.navigate('NightMap')}
          style={styles.card}
        >
          <ListGroup picture={map.isAvailable && <StaticCityMap cityGroup={largestCityGroup} />}>
            <ListRow
              icon={Logo}
              label={summary}
              description={joinDetails(
                cityGroups.slice(0, MAX_NAMED_CITIES).map(({ city }) => city),
              )}
              trailing={<Icon icon={ChevronRightIcon} size={16} color="textMuted" />}
            />
          </ListGroup>
        </PressableSurface>
      ) : (
        <InvitationCard
          icon={Logo}
          title={t('nightMap.emptyTitle')}
          message={t('nightMap.emptyMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
});
