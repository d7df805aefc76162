import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/constants/theme';

import { FooterFade } from './FooterFade';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface FormScreenProps {
  header?: ScreenHeaderProps;
  /** The form's buttons. They stay above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function FormScreen({ header, footer, scrollRef, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const { contentRef, footerRef, trackFocus, trackScroll } = useFocusedInputScroll();
  useImperativeHandle(scrollRef, () => contentRef.current as ScrollView);

  return (
    <Screen avoidsKeyboard header={{ dismissKind: 'close', ...header }}>
      <ScrollContent
        ref={contentRef}
        onFocus={trackFocus}
        onScroll={trackScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollContent>
      <View ref={footerRef} style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <FooterFade height={spacing.md} />
        {footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
