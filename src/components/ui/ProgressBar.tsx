import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  height?: number;
}

export function ProgressBar({ fraction, accessibilityLabel, height = 8 }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming<`${number}%`>(`${percentage}%`) }));

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height, backgroundColor: colors.controlBackground }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.accentGraphic }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.capsule },
  fill: { height: '100%', borderRadius: radii.capsule },
});
