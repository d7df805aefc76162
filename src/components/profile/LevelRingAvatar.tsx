import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Avatar } from '@/components/ui/Avatar';
import { useTheme } from '@/contexts/ThemeContext';
import type { User } from '@/lib/api/schema';

const RING_WIDTH = 3;
const RING_GAP = 3;

/** The user's picture, in a ring that fills towards the next level. */
export function LevelRingAvatar({ user, size }: { user: User; size: number }) {
  const { colors } = useTheme();
  const centre = size / 2;
  const radius = centre - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: centre, cy: centre, r: radius, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.track} />
        {user.levelProgress > 0 && (
          <Circle
            {...ring}
            stroke={colors.accentGraphic}
            strokeLinecap="round"
            strokeDasharray={[user.levelProgress * circumference, circumference]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <Avatar user={user} size={size - 2 * (RING_WIDTH + RING_GAP)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: RING_WIDTH + RING_GAP },
});
