import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SCREEN_MARGIN, spacing } from '@/constants/theme';

import { useBottomClearance } from './useBottomClearance';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolls a screen's sections within its margins, clear of the bottom bars. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollContentProps) {
  const paddingBottom = useBottomClearance();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
