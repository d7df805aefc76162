import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { identityGradients } from '@/constants/palettes';
import { themeColors } from '@/constants/theme';
import { pickBySeed } from '@/lib/utils/text';

const RING_RADII = [12, 22, 33, 45, 58, 72, 87, 103];
const RING_CENTRES = [
  { cx: 82, cy: 24 },
  { cx: 16, cy: 30 },
  { cx: 76, cy: 74 },
] as const;

interface RingArtworkProps {
  /** The same seed always gives the same picture. */
  seed: string;
  /** In hundredths of the longer side. */
  ringWidth: number;
  /** Defaults to the one that `seed` picks. */
  gradient?: (typeof identityGradients)[number];
}

/** Fills its parent with a gradient and rings of sound. */
export function RingArtwork({ seed, ringWidth, gradient }: RingArtworkProps) {
  const ringCentre = pickBySeed(RING_CENTRES, seed);

  return (
    <LinearGradient
      aria-hidden
      colors={gradient ?? pickBySeed(identityGradients, seed)}
      start={{ x: ringCentre.cx / 100, y: 0 }}
      end={{ x: 1 - ringCentre.cx / 100, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            {...ringCentre}
            r={radius}
            fill="none"
            stroke={themeColors.dark.text}
            strokeOpacity={0.26 - index * 0.028}
            strokeWidth={ringWidth}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
