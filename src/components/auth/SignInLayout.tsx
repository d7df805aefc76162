import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayHeader, SCREEN_HEADER_HEIGHT } from '@/components/layout/ScreenHeader';
import { spacing, themeColors } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';

import { SignInArtwork } from './SignInArtwork';

/** How far the content reaches into the artwork's fade. */
const CONTENT_OVERLAP = spacing.xxxl;

/** Artwork above `children`, dark in both themes. The artwork shrinks when the keyboard opens. */
export function SignInLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const minArtworkHeight = insets.top + SCREEN_HEADER_HEIGHT + CONTENT_OVERLAP;

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.screen}
      >
        <ScrollView
          ref={scrollRef}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
          // The keyboard shrinks this view, and the form is at its end.
          onLayout={() => scrollRef.current?.scrollToEnd()}
        >
          <SignInArtwork style={[styles.artwork, { minHeight: minArtworkHeight }]} />
          <View style={styles.content}>{children}</View>
          <OverlayHeader dismissKind="close" />
        </ScrollView>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themeColors.dark.background },
  scrollContent: { flexGrow: 1 },
  artwork: { flex: 1 },
  content: { gap: spacing.md, marginTop: -CONTENT_OVERLAP, paddingHorizontal: spacing.xl },
});
