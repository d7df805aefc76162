import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** Sets a member's own words apart from the card around them. */
export function Quote({ children }: { children: ReactNode }) {
  const { colors } = useTheme();

  return <View style={[styles.quote, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  quote: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.lg },
});
