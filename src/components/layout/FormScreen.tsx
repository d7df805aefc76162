import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/constants/theme';

import { FooterFade } from './FooterFade';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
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
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentTopRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  useImperativeHandle(scrollRef, () => scrollViewRef.current as ScrollView);

  function revealField(fieldView: View) {
    const field = fieldView.getBoundingClientRect();
    const viewport = viewportRef.current?.getBoundingClientRect();
    const contentTop = contentTopRef.current?.getBoundingClientRect().top;
    if (!viewport || contentTop === undefined) {
      return;
    }
    // The bottom has priority, because the error is there.
    const distance = Math.max(
      field.bottom + FADE_HEIGHT - viewport.bottom,
      Math.min(field.top - viewport.top, 0),
    );
    if (distance !== 0) {
      scrollViewRef.current?.scrollTo({ y: viewport.top - contentTop + distance });
    }
  }

  return (
    <Screen avoidsKeyboard header={{ dismissKind: 'close', ...header }}>
      <View
        ref={viewportRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        style={styles.viewport}
      >
        <ScrollContent ref={scrollViewRef} contentContainerStyle={styles.content}>
          <View ref={contentTopRef} style={styles.contentTop} />
          <FormViewportContext value={{ height: viewportHeight, revealField }}>
            {children}
          </FormViewportContext>
        </ScrollContent>
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <FooterFade height={FADE_HEIGHT} />
        {footer}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  contentTop: { position: 'absolute', top: 0 },
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
