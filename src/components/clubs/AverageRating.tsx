import { StyleSheet, View } from 'react-native';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { RatingTier } from '@/constants/palettes';
import { spacing, type ColorName } from '@/constants/theme';
import { formatAverage } from '@/lib/utils/clubText';
import { getRatingTier } from '@/lib/utils/ratingTier';

/** The pin colours, as the theme's tokens that keep their contrast on a surface. */
const STAR_COLORS: Record<RatingTier, ColorName> = {
  excellent: 'accentGraphic',
  good: 'success',
  mixed: 'warning',
  poor: 'danger',
  unrated: 'textMuted',
};

export function getStarColor(averageRating: number | null): ColorName {
  return STAR_COLORS[getRatingTier(averageRating)];
}

export function AverageRating({ value }: { value: number | null }) {
  return (
    <View style={styles.row}>
      <Icon icon={StarIcon} size={14} color={getStarColor(value)} />
      <Text variant="bodyStrong">{formatAverage(value)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
