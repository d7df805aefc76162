import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { useTheme } from '@/contexts/ThemeContext';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps {
  /** Left out on a tab, which has a `TabTitle` in its content. */
  header?: ScreenHeaderProps;
  /** Shrinks the screen to the space above the keyboard. */
  avoidsKeyboard?: boolean;
  /** Decoration behind the header and the content. */
  backdrop?: ReactNode;
  /** A `ScrollContent` or a `PagedList`. */
  children: ReactNode;
}

export function Screen({ header, avoidsKeyboard = false, backdrop, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      // Android draws edge to edge and does not resize the window, so both platforms need padding.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already includes.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      {backdrop}
      {header && <ScreenHeader {...header} />}
      <OfflineNotice />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
