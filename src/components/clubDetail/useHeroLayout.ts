import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_HEADER_HEIGHT } from '@/components/layout/ScreenHeader';

/** How far the sections reach up over the hero. */
export const HERO_OVERLAP = 32;

const WINDOW_HEIGHT_FRACTION = 0.42;
const MIN_HEIGHT = 290;
/** From the bottom of the hero to the middle of the club's name. */
const NAME_OFFSET = 88;

export function useHeroLayout() {
  const { width, height: windowHeight } = useWindowDimensions();
  const { top: topInset } = useSafeAreaInsets();
  const heightBelowInset = Math.round(Math.max(windowHeight * WINDOW_HEIGHT_FRACTION, MIN_HEIGHT));

  return {
    width,
    height: topInset + heightBelowInset,
    topInset,
    /** The scroll offset at which the name passes under the header. */
    collapseOffset: heightBelowInset - SCREEN_HEADER_HEIGHT - NAME_OFFSET,
  };
}
