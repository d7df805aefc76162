import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { COMPACT_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

export const DATE_TILE_WIDTH = 48;

/** The weekday and day of `timestamp`, in its own UTC offset. */
export function DateTile({ timestamp }: { timestamp: string }) {
  const { colors } = useTheme();
  const date = moment.parseZone(timestamp);

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.controlBackground }]}>
      <Text variant="overline" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {date.format('ddd')}
      </Text>
      <Text variant="heading">{date.date()}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: DATE_TILE_WIDTH,
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: 6,
    borderRadius: radii.md,
  },
});
