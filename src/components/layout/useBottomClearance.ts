import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IS_MATERIAL } from '@/constants/platform';
import { spacing } from '@/constants/theme';

export const TAB_BAR_HEIGHT = 64;

/** The distance from the bottom of the screen to the bottom of the tab bar's items. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  return IS_MATERIAL ? bottom : Math.max(bottom - spacing.md, spacing.md);
}

/** The padding that lets content scroll clear of the tab bar or the home indicator. */
export function useBottomClearance(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const { bottom } = useSafeAreaInsets();

  return (isInTab ? tabBarOffset + TAB_BAR_HEIGHT : bottom) + spacing.lg;
}
