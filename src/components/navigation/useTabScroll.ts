import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { createContext, use, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** A shorter scroll leaves the tab bar as it is. */
const MIN_SCROLL_DISTANCE = 24;

export const ShrinkTabBarContext = createContext<((isShrunk: boolean) => void) | null>(null);

/**
 * Returns the props of a tab's scroll view or list. Scrolling down shrinks the floating tab bar,
 * scrolling up restores it, and pressing the selected tab returns to the top.
 */
export function useTabScroll<
  List extends ScrollView | Pick<FlashListRef<unknown>, 'scrollToTop'> = ScrollView,
>() {
  const setIsTabBarShrunk = use(ShrinkTabBarContext);
  const ref = useRef<List>(null);
  const previousOffset = useRef(0);
  useScrollToTop(ref);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    // Unclamped, the return from a bounce at either end would be a change of direction.
    const offset = Math.max(Math.min(nativeEvent.contentOffset.y, maxOffset), 0);
    const distance = offset - previousOffset.current;
    if (offset === 0 || Math.abs(distance) >= MIN_SCROLL_DISTANCE) {
      previousOffset.current = offset;
      setIsTabBarShrunk?.(distance > 0);
    }
  }

  return { ref, onScroll: handleScroll, scrollEventThrottle: 16 };
}
