import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelProgress } from '@/components/points/LevelProgress';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { StatStrip } from '@/components/ui/StatStrip';
import { spacing } from '@/constants/theme';
import type { User } from '@/lib/api/schema';
import { useActivity } from '@/lib/hooks/account/useActivity';
import { formatNumber } from '@/lib/utils/text';

const UNKNOWN_COUNT = '–';

export function PointsCard({ user }: { user: User }) {
  const navigation = useNavigation();
  const { t } = useTranslation('profile');
  const { data: activity } = useActivity();
  const counts = [
    {
      name: 'ratings',
      count: activity?.ratingCount,
      onPress: () => navigation.navigate('OwnRatings'),
    },
    {
      name: 'photos',
      count: activity?.photoCount,
      onPress: () => navigation.navigate('OwnPhotos'),
    },
    {
      name: 'follows',
      count: user.followedClubIds.length,
      onPress: () => navigation.navigate('RelatedClubs', { relation: 'follows' }),
    },
    { name: 'cities', count: activity?.cityCount, onPress: () => navigation.navigate('NightMap') },
  ] as const;

  return (
    <Card style={styles.card}>
      <LevelProgress
        user={user}
        link={{ label: t('points.history'), onPress: () => navigation.navigate('PointHistory') }}
      />
      <Divider />
      <View style={styles.counts}>
        <StatStrip
          stats={counts.map(({ name, count, onPress }) => ({
            value: count === undefined ? UNKNOWN_COUNT : formatNumber(count),
            label: t(`counts.${name}`, { count: count ?? 0 }),
            onPress,
          }))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  counts: { marginHorizontal: -spacing.sm, paddingTop: spacing.md },
});
