import moment from 'moment';
import type { CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/lib/services/types';

const transparentOverlay: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
};

/** Looks like iOS's compact picker. A transparent input over it opens the browser's picker. */
export function DateTimePicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps) {
  const { scheme, colors } = useTheme();

  return (
    <View style={[styles.picker, { backgroundColor: colors.controlBackground }]}>
      <Text aria-hidden variant="input">
        {mode === 'date' ? moment.utc(value, 'YYYY-MM-DD').format('D MMM YYYY') : value}
      </Text>
      <input
        type={mode}
        value={value}
        aria-label={accessibilityLabel}
        required
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => {
          // A phone's picker cannot be emptied.
          if (event.target.value) {
            onChange(event.target.value);
          }
        }}
        style={{ ...transparentOverlay, colorScheme: scheme }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    minWidth: 72,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
});
