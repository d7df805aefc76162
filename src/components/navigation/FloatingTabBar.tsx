import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/components/layout/useBottomClearance';
import { FloatingBackground } from '@/components/ui/FloatingBackground';
import { springs } from '@/constants/motion';
import { radii, SCREEN_MARGIN, shadows, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { TabButton } from './TabButton';
import type { TabItem } from './tabItems';

/** The iOS tab bar: a glass capsule whose highlight springs to the selected tab. */
export function FloatingTabBar({ items }: { items: TabItem[] }) {
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const [framesByIndex, setFramesByIndex] = useState<Record<number, LayoutRectangle>>({});
  const selectedFrame = framesByIndex[items.findIndex((item) => item.isSelected)];

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.8]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={[styles.bar, { bottom }]}
      >
        <FloatingBackground />
        {selectedFrame && <Highlight x={selectedFrame.x} width={selectedFrame.width} />}
        {items.map((item, index) => (
          <TabButton
            key={item.label}
            item={item}
            onLayout={({ nativeEvent: { layout } }) =>
              setFramesByIndex((frames) => ({ ...frames, [index]: layout }))
            }
          />
        ))}
      </View>
    </>
  );
}

function Highlight({ x, width }: { x: number; width: number }) {
  const { colors } = useTheme();
  const frameStyle = useAnimatedStyle(() => ({
    width: withSpring(width, springs.movement),
    transform: [{ translateX: withSpring(x, springs.movement) }],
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
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.capsule,
    boxShadow: shadows.floating,
  },
  highlight: {
    position: 'absolute',
    left: 0,
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.capsule,
  },
});
