import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BellIcon from 'react-native-heroicons/solid/BellIcon';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import CameraIcon from 'react-native-heroicons/solid/CameraIcon';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';

import { useIsTextLarge } from '@/components/layout/useIsTextLarge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { User } from '@/lib/api/schema';
import { useActivity } from '@/lib/hooks/account/useActivity';
import { listEarnedBadges } from '@/lib/utils/badges';

const SKELETON_HEIGHT = 126;

/** Counts what deleting the account removes. */
export function AccountLosses({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const query = useActivity();
  const width = useIsTextLarge() ? '100%' : '50%';

  if (!query.data) {
    return <QueryFallback isCompact query={query} skeleton={<AccountLossesSkeleton />} />;
  }
  const losses = [
    { name: 'points', icon: BoltIcon, count: user.points },
    { name: 'badges', icon: TrophyIcon, count: listEarnedBadges(query.data.badges).length },
    { name: 'ratings', icon: StarIcon, count: query.data.ratingCount },
    { name: 'photos', icon: CameraIcon, count: query.data.photoCount },
    { name: 'favourites', icon: HeartIcon, count: user.favouriteClubIds.length },
    { name: 'follows', icon: BellIcon, count: user.followedClubIds.length },
  ] as const;

  return (
    <Card style={styles.grid}>
      {losses.map(({ name, icon, count }) => (
        <View key={name} style={[styles.cell, { width }]}>
          <Icon icon={icon} size={18} color="textMuted" />
          <Text variant="bodyStrong" style={styles.label}>
            {t(`deletion.losses.${name}`, { count })}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function AccountLossesSkeleton() {
  return <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
