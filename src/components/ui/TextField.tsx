import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useFieldReveal } from '@/components/layout/useFieldReveal';
import { radii, spacing } from '@/constants/theme';
import { MAX_FONT_SCALE, textVariants } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { countCharacters } from '@/lib/utils/text';

import { Field } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only, where the icon and placeholder say the same. */
  isLabelHidden?: boolean;
  shape?: 'box' | 'capsule';
  icon?: IconComponent;
  hint?: string;
  error?: string;
  /** Shows a counter in a multiline field. Pasted text is never cut off. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  shape = 'box',
  icon,
  hint,
  error,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldReveal(isFocused, error);
  const length = countCharacters(props.value ?? '');
  const validBorderColor = isFocused ? colors.accentText : colors.border;

  return (
    <Field ref={fieldRef} label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles[shape],
          {
            backgroundColor: shape === 'box' ? colors.cardBackground : colors.controlBackground,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <View style={styles.row}>
          {icon && <Icon icon={icon} size={20} color="textMuted" />}
          <TextInput
            accessibilityLabel={label}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accentText}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              shape === 'box' && styles.boxInput,
              props.multiline && styles.multilineInput,
              !trailing && styles.lastInRow,
              { color: colors.text },
            ]}
            {...props}
          />
          {trailing}
        </View>
        {props.multiline && characterLimit !== undefined && (
          <Text
            variant="caption"
            color={length > characterLimit ? 'danger' : 'textMuted'}
            align="right"
            style={styles.counter}
          >
            {t('characterCount', { length, maxLength: characterLimit })}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radii.lg },
  capsule: { borderWidth: 1, borderRadius: radii.capsule },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.lg },
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  boxInput: { minHeight: 52 },
  // A longer text scrolls within the input, which then still fits above the keyboard.
  multilineInput: {
    minHeight: 112,
    maxHeight: 168,
    paddingTop: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  lastInRow: { paddingRight: spacing.lg },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, paddingTop: spacing.xs },
});
