import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN, spacing } from '@/constants/theme';

interface ChipGroupProps {
  /** `scroll` is one line that reaches past the screen margin to both edges. */
  layout?: 'wrap' | 'scroll';
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipGroup({ layout = 'wrap', scrollRef, children }: ChipGroupProps) {
  if (layout === 'wrap') {
    return <View style={styles.wrap}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
