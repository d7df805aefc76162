import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

export function RatingFormSkeleton() {
  return (
    <View style={styles.form}>
      <Skeleton width={240} height={44} radius={radii.capsule} />
      <Skeleton height={80} radius={radii.lg} />
      <Skeleton height={44} radius={radii.lg} />
      <Skeleton height={140} radius={radii.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'center', gap: spacing.xxl },
});
