import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Platform, StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';

import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/components/layout/useBottomClearance';
import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { FloatingBackground } from '@/components/ui/FloatingBackground';
import { springs } from '@/constants/motion';
import { radii, SCREEN_MARGIN, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { TabButton } from './TabButton';
import type { TabItem } from './tabItems';

const SHRUNK_HEIGHT = 52;
/** How much wider the highlight is while it has at least its own width left to move. */
const HIGHLIGHT_STRETCH = 1.25;

interface FloatingTabBarProps {
  items: TabItem[];
  shouldShrink: boolean;
}

/** The iOS tab bar: a glass capsule whose highlight springs to the selected tab. */
export function FloatingTabBar({ items, shouldShrink }: FloatingTabBarProps) {
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const [framesByIndex, setFramesByIndex] = useState<Record<number, LayoutRectangle>>({});
  const selectedFrame = framesByIndex[items.findIndex((item) => item.isSelected)];
  const isSmallPhone = useIsSmallPhone();
  const margin = isSmallPhone ? spacing.sm : SCREEN_MARGIN;
  // On a small phone, shrunk tabs would be narrower than `MIN_TOUCH_TARGET`.
  const isShrunk = shouldShrink && !isSmallPhone;
  // Glass flickers when its layout changes, so the bar is scaled instead.
  const shrinkStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withSpring(isShrunk ? SHRUNK_HEIGHT / TAB_BAR_HEIGHT : 1, springs.sheet) },
    ],
  }));

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.8]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <Animated.View
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={[styles.bar, { bottom, left: margin, right: margin }, shrinkStyle]}
      >
        <FloatingBackground />
        {selectedFrame && <Highlight x={selectedFrame.x} width={selectedFrame.width} />}
        {items.map((item, index) => (
          <TabButton
            key={item.label}
            item={item}
            isShrunk={isShrunk}
            onLayout={({ nativeEvent: { layout } }) =>
              setFramesByIndex((frames) => ({ ...frames, [index]: layout }))
            }
          />
        ))}
      </Animated.View>
    </>
  );
}

function Highlight({ x, width }: { x: number; width: number }) {
  const { colors } = useTheme();
  const currentX = useDerivedValue(() => withSpring(x, springs.movement));
  const currentWidth = useDerivedValue(() => withSpring(width, springs.movement));
  const frameStyle = useAnimatedStyle(() => ({
    width: currentWidth.get(),
    transform: [
      { translateX: currentX.get() },
      {
        scaleX: interpolate(
          Math.abs(x - currentX.get()),
          [0, width],
          [1, HIGHLIGHT_STRETCH],
          'clamp',
        ),
      },
    ],
  }));

  return (
    <Animated.View style={[styles.highlight, { backgroundColor: colors.highlight }, frameStyle]} />
  );
}

const styles = StyleSheet.create({
  // Fades out the content that scrolls past below the bar.
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.capsule,
    boxShadow: shadows.floating,
    transformOrigin: 'bottom',
  },
  highlight: {
    position: 'absolute',
    left: 0,
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.capsule,
  },
});
