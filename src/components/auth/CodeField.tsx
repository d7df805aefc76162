import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFieldReveal } from '@/components/layout/useFieldReveal';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/utils/credentials';

const BOX_HEIGHT = 60;
const BOX_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps {
  value: string;
  error?: string;
  /** Receives only digits, and only when they have changed. */
  onChange: (code: string) => void;
}

/** Six boxes over one input, so that paste, autofill and screen readers see a single field. */
export function CodeField({ value, error, onChange }: CodeFieldProps) {
  const { colors, scheme } = useTheme();
  const { t } = useTranslation('auth');
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldReveal(isFocused, error);
  const idleBorderColor = error ? colors.danger : colors.track;
  const activeBorderColor = error ? colors.text : colors.accentText;

  function handleChange(text: string) {
    const code = extractSignInCode(text, value);
    if (code !== value) {
      onChange(code);
    }
  }

  return (
    <Field ref={fieldRef} hint={t('code.hint')} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {BOX_INDEXES.map((index) => {
            const isActive = isFocused && index === value.length;
            const borderColor = isActive ? activeBorderColor : idleBorderColor;
            return (
              <View
                key={index}
                style={[styles.box, { backgroundColor: colors.cardBackground, borderColor }]}
              >
                <Text variant="title">{value[index]}</Text>
              </View>
            );
          })}
        </View>
        <TextInput
          autoFocus
          accessibilityLabel={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.cardBackground }]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: BOX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.md,
  },
  // iOS sends no touch to a fully transparent view, which would disable the Paste menu.
  input: { position: 'absolute', inset: 0, opacity: 0.02 },
});
