import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_HEADER_HEIGHT } from '@/components/layout/ScreenHeader';
import type { Rating } from '@/lib/api/schema';

/** The section's title and histogram, which precede the first rating. */
const SUMMARY_HEIGHT = 180;

/** `listRef` goes to `ClubRatingList`. */
export function useRatingsScroll() {
  const listRef = useRef<FlashListRef<Rating>>(null);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  function scrollToRatings() {
    const list = listRef.current;
    list?.scrollToOffset({
      offset: list.getFirstItemOffset() - SUMMARY_HEIGHT - SCREEN_HEADER_HEIGHT - insets.top,
      animated: !isMotionReduced,
    });
  }

  return { listRef, scrollToRatings };
}
