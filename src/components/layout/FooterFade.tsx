import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** A child of a screen's footer. It fades out the content that scrolls above the footer. */
export function FooterFade({ height }: { height: number }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[`${colors.background}00`, colors.background]}
      style={[styles.fade, { top: -height, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
