import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Skeleton } from '@/components/ui/Skeleton';
import { CellLabel, Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { Badge, BadgeId } from '@/lib/api/schema';
import { getBadgeFraction } from '@/lib/utils/badges';
import { joinDetails } from '@/lib/utils/text';

import { BadgeArtwork } from './BadgeArtwork';
import { BadgeSheet } from './BadgeSheet';

/** By the number of columns. */
const CELL_LAYOUTS = {
  3: { width: '33.33%', artworkSize: 84, nameVariant: 'detailStrong' },
  4: { width: '25%', artworkSize: 64, nameVariant: 'captionStrong' },
} as const;

type ColumnCount = keyof typeof CELL_LAYOUTS;

/** Returns the number of badges in a single row, as on Profile. */
export function useBadgeRowLength(): ColumnCount {
  return useIsSmallPhone() ? 3 : 4;
}

interface BadgeGridProps {
  badges: Badge[];
  columnCount: ColumnCount;
}

/** Each badge opens its detail sheet. */
export function BadgeGrid({ badges, columnCount }: BadgeGridProps) {
  const [openBadgeId, setOpenBadgeId] = useState<BadgeId | null>(null);
  const openBadge = badges.find(({ id }) => id === openBadgeId);

  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <BadgeCell
          key={badge.id}
          badge={badge}
          columnCount={columnCount}
          onPress={() => setOpenBadgeId(badge.id)}
        />
      ))}
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadgeId(null)} />}
    </View>
  );
}

interface BadgeGridSkeletonProps {
  columnCount: ColumnCount;
  rowCount: number;
}

export function BadgeGridSkeleton({ columnCount, rowCount }: BadgeGridSkeletonProps) {
  const { width, artworkSize } = CELL_LAYOUTS[columnCount];

  return (
    <View style={styles.grid}>
      {Array.from({ length: columnCount * rowCount }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell, { width }]}>
          <Skeleton width={artworkSize} height={artworkSize} radius={radii.capsule} />
          <Skeleton width="60%" height={11} />
        </View>
      ))}
    </View>
  );
}

interface BadgeCellProps {
  badge: Badge;
  columnCount: ColumnCount;
  onPress: () => void;
}

function BadgeCell({ badge, columnCount, onPress }: BadgeCellProps) {
  const { t } = useTranslation('badges');
  const { width, artworkSize, nameVariant } = CELL_LAYOUTS[columnCount];
  const name = t(`names.${badge.id}`);
  const progressLabel = t('progress', { progress: badge.progress, target: badge.target });
  const spokenState = badge.isEarned ? [t('earned')] : [t('locked'), progressLabel];

  return (
    <PressableSurface
      shape="chip"
      accessibilityLabel={joinDetails([name, ...spokenState], ', ')}
      onPress={onPress}
      style={[styles.cell, { width }]}
    >
      <BadgeArtwork badgeId={badge.id} size={artworkSize} fraction={getBadgeFraction(badge)} />
      <CellLabel
        variant={nameVariant}
        color={badge.isEarned ? 'text' : 'textMuted'}
        style={styles.name}
      >
        {name}
      </CellLabel>
      {!badge.isEarned && (
        <Text variant="caption" color="textMuted">
          {progressLabel}
        </Text>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginHorizontal: -spacing.md,
  },
  cell: { alignItems: 'center', borderRadius: radii.md },
  skeletonCell: { gap: spacing.sm },
  name: { marginTop: 6 },
});
