import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { profileGlow } from '@/constants/profilePalettes';
import { useTheme } from '@/contexts/ThemeContext';

const GLOW_HEIGHT = 280;

/** A screen's `backdrop`: violet light from the top left corner. */
export function ProfileGlow() {
  const { scheme } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={15}
            cy={0}
            fx={15}
            fy={0}
            r={95}
          >
            <Stop
              offset="0"
              stopColor={profileGlow.color}
              stopOpacity={profileGlow.opacity[scheme]}
            />
            <Stop offset="1" stopColor={profileGlow.color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: GLOW_HEIGHT,
    pointerEvents: 'none',
  },
});
