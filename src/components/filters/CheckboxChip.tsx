import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { getChipFill } from '@/components/ui/Chip';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing, themeColors } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The whole chip is the control, so the box inside it takes no touch and no focus. */
const DECORATION_PROPS = { 'aria-hidden': true, inert: true };

const BOX_SIZE = { width: 18, height: 18 };

interface CheckboxChipProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxChip({ label, isChecked, onPress }: CheckboxChipProps) {
  const { colors } = useTheme();
  const fill = getChipFill(colors, isChecked);

  return (
    <PressableSurface
      shape="chip"
      haptic="selection"
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.chip, fill, isChecked && { backgroundColor: colors.accentBackground }]}
    >
      <View
        {...DECORATION_PROPS}
        style={[styles.frame, !isChecked && { borderWidth: 1.5, borderColor: colors.textMuted }]}
      >
        <Checkbox
          value={isChecked}
          // The library's check mark is white in both themes.
          color={themeColors.light.accentGraphic}
          style={[styles.box, !isChecked && styles.unchecked]}
        />
      </View>
      <Text variant="detailStrong">{label}</Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: 14,
  },
  frame: { ...BOX_SIZE, overflow: 'hidden', borderRadius: 6, pointerEvents: 'none' },
  box: BOX_SIZE,
  unchecked: { opacity: 0 },
});
