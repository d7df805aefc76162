import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/constants/theme';

import { FooterFade } from './FooterFade';
import { Screen } from './Screen';
import { SCREEN_HEADER_HEIGHT, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { FormViewportContext } from './useFieldReveal';

const FADE_HEIGHT = spacing.md;

interface FormScreenProps {
  header?: ScreenHeaderProps;
  /** The form's buttons. They stay above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function FormScreen({ header, footer, scrollRef, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const contentRef = useRef<ScrollView>(null);
  const footerRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  useImperativeHandle(scrollRef, () => contentRef.current as ScrollView);

  function revealField(field: View) {
    const { top, bottom } = field.getBoundingClientRect();
    const viewportTop = insets.top + SCREEN_HEADER_HEIGHT;
    const viewportBottom =
      (footerRef.current?.getBoundingClientRect().top ?? Infinity) - FADE_HEIGHT;
    // The bottom has priority, because the error is there.
    const distance = Math.max(bottom - viewportBottom, Math.min(top - viewportTop, 0));
    if (distance !== 0) {
      contentRef.current?.scrollTo({ y: scrollOffset.current + distance });
    }
  }

  return (
    <Screen avoidsKeyboard header={{ dismissKind: 'close', ...header }}>
      <ScrollContent
        ref={contentRef}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
      >
        <FormViewportContext value={{ height: viewportHeight, revealField }}>
          {children}
        </FormViewportContext>
      </ScrollContent>
      <View ref={footerRef} style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <FooterFade height={FADE_HEIGHT} />
        {footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
