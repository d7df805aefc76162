import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';

import type { DateTimePickerProps } from '../types';

const valueFormats = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const displayFormats = { date: 'ddd D MMM YYYY', time: 'HH:mm' };

/** iOS draws its compact picker inline. Android has only a dialog, which a button opens. */
export function DateTimePicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps) {
  const { scheme, colors } = useTheme();
  // The picker runs in UTC, where no wall-clock time is skipped by daylight saving.
  const selection = moment.utc(value, valueFormats[mode]);
  const pickerOptions = {
    mode,
    value: selection.toDate(),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) =>
      onChange(moment.utc(date).format(valueFormats[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...pickerOptions}
        display="compact"
        themeVariant={scheme}
        accentColor={colors.accentText}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const displayValue = selection.format(displayFormats[mode]);
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: displayValue }}
      android_ripple={{ color: colors.border, foreground: true }}
      style={[styles.button, { backgroundColor: colors.controlBackground }]}
      onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: true })}
    >
      <Text style={[textVariants.input, { color: colors.text }]}>{displayValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
