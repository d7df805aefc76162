import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

import { ClubRowsSkeleton } from './ClubRow';

/** The shape of the screens on which a club is managed or moderated. */
export function ClubAdminSkeleton() {
  return (
    <View style={styles.blocks}>
      <ClubRowsSkeleton rowCount={1} />
      <Skeleton height={110} radius={radii.card} />
      <Skeleton height={110} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
});
