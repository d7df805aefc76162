import moment from 'moment';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getChipFill } from '@/components/ui/Chip';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { toggleValue } from '@/lib/utils/filters';
import { WEEKDAYS } from '@/lib/utils/openingHours';

/** In a narrower window, seven toggles in one row would be below `MIN_TOUCH_TARGET`. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 370;

interface WeekdayTogglesProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayToggles({ value, onChange }: WeekdayTogglesProps) {
  const { colors } = useTheme();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WINDOW_WIDTH;

  function renderToggle(weekday: number) {
    const isSelected = value.includes(weekday);
    const fill = getChipFill(colors, isSelected);
    return (
      <PressableSurface
        key={weekday}
        shape="chip"
        haptic="selection"
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={moment.weekdays(weekday)}
        onPress={() => onChange(toggleValue(value, weekday))}
        style={[styles.target, isSingleRow ? styles.singleRowTarget : styles.twoRowTarget]}
      >
        <View style={[styles.tile, fill]}>
          <Text
            variant="captionStrong"
            color={isSelected ? 'onAccent' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {moment.weekdaysShort(weekday)}
          </Text>
        </View>
      </PressableSurface>
    );
  }

  return <View style={styles.week}>{WEEKDAYS.map(renderToggle)}</View>;
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.xxs,
  },
  target: { paddingHorizontal: spacing.xxs, borderRadius: radii.md },
  singleRowTarget: { flex: 1 },
  twoRowTarget: { width: '25%' },
  tile: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
