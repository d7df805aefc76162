import { useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/constants/typography';

/** True when the system's font size leaves no room for two texts side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
