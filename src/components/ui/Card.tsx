import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function Card({ style, ...props }: ViewProps) {
  const { colors, scheme } = useTheme();
  // A white card needs an edge on a white sheet.
  const borderColor = scheme === 'light' ? colors.highlight : colors.cardBackground;

  return (
    <View
      style={[styles.card, { backgroundColor: colors.cardBackground, borderColor }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: StyleSheet.hairlineWidth },
});
