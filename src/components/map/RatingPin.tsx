import { StyleSheet, View } from 'react-native';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';
import TicketIcon from 'react-native-heroicons/solid/TicketIcon';

import { Text } from '@/components/ui/Text';
import { ratingTierColors } from '@/constants/palettes';
import { radii, themeColors } from '@/constants/theme';
import { formatAverage } from '@/lib/utils/clubText';
import { getRatingTier } from '@/lib/utils/ratingTier';

/** Includes the badges, because Android clips a marker to its size. */
export const PIN_SIZE = { width: 56, height: 44 };

const { onAccent: outlineColor, favourite, accent } = themeColors.dark;

interface RatingPinProps {
  averageRating: number | null;
  isFavourite?: boolean;
  hasPromotion?: boolean;
}

export function RatingPin({
  averageRating,
  isFavourite = false,
  hasPromotion = false,
}: RatingPinProps) {
  const backgroundColor = ratingTierColors[getRatingTier(averageRating)];

  return (
    <View style={styles.pin}>
      <View style={[styles.tail, styles.outlined, { backgroundColor }]} />
      <View style={[styles.bubble, styles.outlined, { backgroundColor }]}>
        <Text variant="detailStrong" color="onAccent" allowFontScaling={false}>
          {formatAverage(averageRating)}
        </Text>
      </View>
      <View style={[styles.tail, styles.tailJoint, { backgroundColor }]} />
      {isFavourite && (
        <View style={[styles.badge, styles.rightBadge]}>
          <HeartIcon size={12} color={favourite} />
        </View>
      )}
      {hasPromotion && (
        <View style={[styles.badge, styles.leftBadge]}>
          <TicketIcon size={12} color={accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...PIN_SIZE, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 7 },
  outlined: { borderWidth: 1.5, borderColor: outlineColor },
  bubble: {
    width: 44,
    height: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  tail: {
    position: 'absolute',
    bottom: 2,
    width: 12,
    height: 12,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  // Covers the bubble's outline where the tail joins it.
  tailJoint: { bottom: 3.5, width: 9, height: 9, borderRadius: 1 },
  badge: {
    position: 'absolute',
    top: 0,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: outlineColor,
  },
  rightBadge: { right: 0 },
  leftBadge: { left: 0 },
});
