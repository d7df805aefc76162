import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { useTheme } from '@/contexts/ThemeContext';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps {
  /** Left out on a tab, which has a `TabTitle` in its content. */
  header?: ScreenHeaderProps;
  /** A `ScrollContent` or a `PagedList`. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      {header && <ScreenHeader {...header} />}
      <OfflineNotice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
