import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';

export const SUMMARY_PICTURE_SIZE = 44;

interface SummaryRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

/** A picture, two lines of text, and a figure or a control. */
export function SummaryRow({ picture, title, detail, trailing }: SummaryRowProps) {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

export function SummaryRowsSkeleton({ rowCount }: { rowCount: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={SUMMARY_PICTURE_SIZE} height={SUMMARY_PICTURE_SIZE} radius={radii.capsule} />
      <View style={[styles.labels, styles.skeletonLabels]}>
        <Skeleton width="50%" height={14} />
        <Skeleton width="70%" height={11} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  labels: { flex: 1 },
  skeletonLabels: { gap: spacing.sm },
});
