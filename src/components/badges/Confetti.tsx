import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { confettiColors } from '@/constants/profilePalettes';

const PARTICLE_COUNT = 24;
const BURST_DURATION_MS = 1600;
const MIN_DISTANCE = 70;
const DISTANCE_STEP = 22;
const FALL_DISTANCE = 40;

/** Bursts once from the centre of its parent. With reduced motion it skips to its invisible end. */
export function Confetti() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} progress={progress} />
  ));
}

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  // Only the lower half of the circle, which keeps the particles off the toast above.
  const angle = (index / (PARTICLE_COUNT - 1)) * Math.PI;
  const distance = MIN_DISTANCE + ((index * 3) % 5) * DISTANCE_STEP;
  const backgroundColor = confettiColors[index % confettiColors.length];
  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      {
        translateY:
          Math.sin(angle) * distance * progress.get() + FALL_DISTANCE * progress.get() ** 2,
      },
      { rotate: `${(angle + Math.PI) * 2 * progress.get()}rad` },
    ],
  }));

  return <Animated.View style={[styles.particle, { backgroundColor }, flightStyle]} />;
}

const styles = StyleSheet.create({
  particle: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: 6,
    height: 11,
    borderRadius: 2,
    pointerEvents: 'none',
  },
});
