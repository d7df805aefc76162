import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '@/constants/theme';

import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps {
  header?: ScreenHeaderProps;
  /** The form's buttons. They stay above the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function FormScreen({ header, footer, scrollRef, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    // The keyboard covers the bottom inset, which the footer already includes.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen header={{ dismissKind: 'close', ...header }}>
        <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
          {children}
        </ScrollContent>
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
