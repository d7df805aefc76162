import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { StyleSheet, View } from 'react-native';

import { IS_MATERIAL } from '@/constants/platform';
import { radii, shadows } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const BLUR_INTENSITY = 50;

/** Fills a control that floats over content: Liquid Glass, a blur before iOS 26, or Material's fill. */
export function FloatingBackground({ radius = radii.capsule }: { radius?: number }) {
  const { colors, scheme } = useTheme();
  const shape = [styles.fill, { borderRadius: radius }];
  const outline = [shape, styles.outline, { borderColor: colors.border }];

  if (IS_MATERIAL) {
    const backgroundColor = scheme === 'dark' ? colors.controlBackground : colors.cardBackground;
    return <View style={[outline, { backgroundColor }]} />;
  }
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme={scheme} style={shape} />;
  }
  return (
    <>
      <BlurView tint={scheme} intensity={BLUR_INTENSITY} style={[shape, styles.clip]} />
      <View style={[outline, { backgroundColor: colors.glassTint }]} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { borderWidth: 1, boxShadow: shadows.control },
  clip: { overflow: 'hidden' },
});
