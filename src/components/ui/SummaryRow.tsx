import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';

import { Skeleton } from './Skeleton';
import { Text } from './Text';

const SKELETON_DETAIL_WIDTHS = ['75%', '40%'] as const;

interface SummaryRowProps {
  picture: ReactNode;
  title: string;
  titleVariant?: TextVariant;
  /** By default the title is never cut off. */
  maxTitleLines?: number;
  detail: string;
  trailing?: ReactNode;
  /** Leaves out the padding that separates the rows of a list. */
  isStandalone?: boolean;
}

/** A picture, two lines of text, and a figure or a control. */
export function SummaryRow({
  picture,
  title,
  titleVariant = 'bodyStrong',
  maxTitleLines,
  detail,
  trailing,
  isStandalone = false,
}: SummaryRowProps) {
  return (
    <View style={[styles.row, !isStandalone && styles.inList]}>
      {picture}
      <View style={styles.lines}>
        <Text variant={titleVariant} numberOfLines={maxTitleLines}>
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

interface SummaryRowsSkeletonProps extends Pick<SummaryRowProps, 'isStandalone'> {
  rowCount?: number;
  pictureSize?: number;
  pictureRadius?: number;
  detailLineCount?: 1 | 2;
}

/** The skeleton of every row that is a picture beside lines of text. */
export function SummaryRowsSkeleton({
  rowCount = 1,
  pictureSize = 44,
  pictureRadius = radii.capsule,
  detailLineCount = 1,
  isStandalone = false,
}: SummaryRowsSkeletonProps) {
  return Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={[styles.row, !isStandalone && styles.inList]}>
      <Skeleton width={pictureSize} height={pictureSize} radius={pictureRadius} />
      <View style={[styles.lines, styles.skeletonLines]}>
        <Skeleton width="50%" height={15} />
        {SKELETON_DETAIL_WIDTHS.slice(0, detailLineCount).map((width) => (
          <Skeleton key={width} width={width} height={11} />
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inList: { paddingVertical: spacing.sm },
  lines: { flex: 1 },
  skeletonLines: { gap: spacing.sm },
});
