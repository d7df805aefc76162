import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { pressScales, springs } from '@/constants/motion';
import { IS_MATERIAL } from '@/constants/platform';
import { useTheme } from '@/contexts/ThemeContext';
import { playHaptic, type HapticKind } from '@/lib/utils/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY_LOSS = 0.25;

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  /** Sets how far the surface shrinks under the finger. */
  shape?: keyof typeof pressScales;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it shrinks on iOS and ripples on Android. */
export function PressableSurface({
  shape = 'card',
  haptic = 'press',
  role = 'button',
  onPress,
  style,
  ...props
}: PressableSurfaceProps) {
  const { colors } = useTheme();
  const pressProgress = useSharedValue(0);
  const scaleLoss = 1 - pressScales[shape];
  // A wide row barely shrinks, so it also dims. Other shapes can be glass, which must stay opaque.
  const opacityLoss = shape === 'row' ? PRESSED_OPACITY_LOSS : 0;
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - opacityLoss * Math.max(pressProgress.get(), 0),
    transform: [{ scale: 1 - scaleLoss * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      android_ripple={{ color: colors.highlight, foreground: true }}
      onPressIn={() => pressProgress.set(withSpring(1, springs.touch))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.touch))}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      style={[style, IS_MATERIAL ? styles.rippleClip : pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rippleClip: { overflow: 'hidden' },
});
