import { StyleSheet, View } from 'react-native';

import { BadgeGridSkeleton, useBadgeRowLength } from '@/components/badges/BadgeGrid';
import { STATIC_MAP_HEIGHT } from '@/components/nightMap/StaticCityMap';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

import { FavouriteTilesSkeleton } from './FavouritesSection';

const POINTS_CARD_HEIGHT = 180;

export function ProfileSkeleton() {
  return (
    <View style={styles.sections}>
      <Skeleton height={POINTS_CARD_HEIGHT} radius={radii.card} />
      <Skeleton width="35%" height={22} />
      <FavouriteTilesSkeleton />
      <ActivitySkeleton />
    </View>
  );
}

export function ActivitySkeleton() {
  const badgeCount = useBadgeRowLength();

  return (
    <View style={styles.sections}>
      <Skeleton width="25%" height={22} />
      <BadgeGridSkeleton columnCount={badgeCount} rowCount={1} />
      <Skeleton height={STATIC_MAP_HEIGHT} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingTop: spacing.sm },
});
