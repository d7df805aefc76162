import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/lib/services/types';

export function DateTimePicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps) {
  const { scheme, colors } = useTheme();

  return (
    <input
      type={mode}
      value={value}
      aria-label={accessibilityLabel}
      required
      onChange={(event) => {
        // A phone's picker cannot be emptied.
        if (event.target.value) {
          onChange(event.target.value);
        }
      }}
      style={{
        boxSizing: 'border-box',
        minWidth: 0,
        maxWidth: '100%',
        height: MIN_TOUCH_TARGET,
        paddingInline: spacing.sm,
        border: 0,
        borderRadius: radii.md,
        background: colors.controlBackground,
        color: colors.text,
        colorScheme: scheme,
        ...textVariants.input,
      }}
    />
  );
}
