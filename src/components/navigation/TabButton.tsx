import { StyleSheet, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { textVariants } from '@/constants/typography';

import type { TabItem } from './tabItems';

const LABEL_SPACE = textVariants.tab.lineHeight + spacing.xxs;

interface TabButtonProps {
  item: TabItem;
  /** From 0 to 1. At 1 the label has faded out and the icon is centred. */
  shrinkProgress?: DerivedValue<number>;
  iconStyle?: StyleProp<ViewStyle>;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function TabButton({ item, shrinkProgress, iconStyle, onLayout }: TabButtonProps) {
  const color = item.isSelected ? 'accentText' : 'textMuted';
  const centringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: ((shrinkProgress?.get() ?? 0) * LABEL_SPACE) / 2 }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - (shrinkProgress?.get() ?? 0) }));

  return (
    <PressableSurface
      shape="circle"
      haptic="selection"
      role="tab"
      aria-selected={item.isSelected}
      accessibilityLabel={item.label}
      onPress={item.onPress}
      onLayout={onLayout}
      style={styles.tab}
    >
      <Animated.View style={[iconStyle, centringStyle]}>
        <Icon icon={item.icon} size={24} color={color} />
      </Animated.View>
      <Animated.View style={fadeStyle}>
        <Text
          variant="tab"
          color={color}
          align="center"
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
  label: { minWidth: MIN_TOUCH_TARGET },
});
