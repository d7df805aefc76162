import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '@/components/layout/useBottomClearance';
import { radii, spacing } from '@/constants/theme';
import type { MapFrame } from '@/lib/map/geometry';

const LIST_HEADER_HEIGHT = 64;
const HALF_LIST_SHARE = 0.48;
/** The search row and the hotspot chips, until they have been measured. */
const ESTIMATED_TOP_BAR_HEIGHT = 108;

/**
 * The map is as high as the space above the collapsed list, and slides up with the list. Its bottom
 * edge, which carries the provider's legal label, therefore stays in view.
 */
export function useMapLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [topBarHeight, setTopBarHeight] = useState(insets.top + ESTIMATED_TOP_BAR_HEIGHT);
  const listHeights = {
    collapsed: useBottomClearance() + LIST_HEADER_HEIGHT,
    half: Math.round(height * HALF_LIST_SHARE),
    full: height - insets.top - spacing.xs,
  };
  const slideDistance = listHeights.half - listHeights.collapsed;
  const frame: MapFrame = {
    width,
    // The map continues behind the list's rounded corners.
    height: height - listHeights.collapsed + radii.sheet,
    coveredTop: topBarHeight + slideDistance,
    coveredBottom: radii.sheet,
  };

  function measureTopBar({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A tab in the background can be laid out without a size.
    if (layout.height > 0) {
      setTopBarHeight(layout.height);
    }
  }

  return { listHeights, slideDistance, frame, measureTopBar };
}
