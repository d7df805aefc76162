import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { getChipFill } from '@/components/ui/Chip';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { toggleValue } from '@/lib/utils/filters';
import { WEEKDAYS } from '@/lib/utils/openingHours';

interface WeekdayTogglesProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayToggles({ value, onChange }: WeekdayTogglesProps) {
  const { colors } = useTheme();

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
        style={styles.target}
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
  week: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  target: { flex: 1, paddingHorizontal: spacing.xxs, borderRadius: radii.md },
  tile: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
