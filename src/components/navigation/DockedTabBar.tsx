import { StyleSheet, View } from 'react-native';

import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/components/layout/useBottomClearance';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { TabButton } from './TabButton';
import type { TabItem } from './tabItems';

/** The Android tab bar: Material's navigation bar, with an indicator behind the selected icon. */
export function DockedTabBar({ items }: { items: TabItem[] }) {
  const { colors } = useTheme();
  const offset = useTabBarOffset();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          height: TAB_BAR_HEIGHT + offset,
          paddingBottom: offset,
          backgroundColor: colors.cardBackground,
          borderColor: colors.border,
        },
      ]}
    >
      {items.map((item) => (
        <TabButton
          key={item.label}
          item={item}
          iconStyle={[
            styles.indicator,
            { backgroundColor: item.isSelected ? colors.highlight : colors.cardBackground },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
});
