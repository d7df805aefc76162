import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const RISE_DISTANCE = 16;
const RISE_DURATION_MS = 400;
const STAGGER_MS = 60;

interface SlideInViewProps extends ViewProps {
  /** Delays the rise, so that siblings arrive one after another. */
  index?: number;
}

/** Rises into position when mounted. It does not fade, because a transparent parent disables glass. */
export function SlideInView({ index = 0, style, ...props }: SlideInViewProps) {
  const offset = useSharedValue(RISE_DISTANCE);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    const rise = withTiming(0, { duration: RISE_DURATION_MS, easing: Easing.out(Easing.cubic) });
    offset.set(withDelay(index * STAGGER_MS, rise));
  }, [offset, index]);

  return <Animated.View style={[style, riseStyle]} {...props} />;
}
