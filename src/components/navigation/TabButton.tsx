import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';

import type { TabItem } from './tabItems';

interface TabButtonProps {
  item: TabItem;
  iconStyle?: StyleProp<ViewStyle>;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function TabButton({ item, iconStyle, onLayout }: TabButtonProps) {
  const color = item.isSelected ? 'accentText' : 'textMuted';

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
      <View style={iconStyle}>
        <Icon icon={item.icon} size={24} color={color} />
      </View>
      <Text
        variant="tab"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {item.label}
      </Text>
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
