import { StyleSheet, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { springs } from '@/constants/motion';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';

import type { TabItem } from './tabItems';

const LABEL_SPACE = textVariants.tab.lineHeight + spacing.xxs;

interface TabButtonProps {
  item: TabItem;
  /** Fades the label out, centres the icon and gives every tab the same width. */
  isShrunk?: boolean;
  iconStyle?: StyleProp<ViewStyle>;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function TabButton({ item, isShrunk = false, iconStyle, onLayout }: TabButtonProps) {
  const color = item.isSelected ? 'accentText' : 'textMuted';
  const centringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isShrunk ? LABEL_SPACE / 2 : 0, springs.sheet) }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isShrunk ? 0 : 1, springs.sheet),
  }));

  return (
    <PressableSurface
      shape="circle"
      haptic="selection"
      role="tab"
      aria-selected={item.isSelected}
      accessibilityLabel={item.label}
      onPress={item.onPress}
      onLayout={onLayout}
      style={[styles.tab, isShrunk && styles.equalWidth]}
    >
      <Animated.View style={[iconStyle, centringStyle]}>
        <Icon icon={item.icon} size={24} color={color} />
      </Animated.View>
      <Animated.View style={fadeStyle}>
        <Text
          variant="tab"
          color={color}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.label}
        >
          {item.label}
        </Text>
      </Animated.View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.lg,
  },
  equalWidth: { flexBasis: 0 },
  label: { minWidth: MIN_TOUCH_TARGET },
});
