import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { identityGradients } from '@/constants/palettes';
import { themeColors } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import type { ClubSummary } from '@/lib/api/schema';
import { getInitials, pickBySeed } from '@/lib/utils/text';

const RING_RADII = [12, 22, 33, 45, 58, 72, 87, 103];
const RING_CENTRES = [
  { cx: 82, cy: 24 },
  { cx: 16, cy: 30 },
  { cx: 76, cy: 74 },
] as const;
/** Above this height the thumbnail would look blurred. */
const MAX_THUMBNAIL_HEIGHT = 160;
const FADE_DURATION_MS = 180;

interface ClubCoverProps {
  club: Pick<ClubSummary, 'id' | 'name' | 'cover'>;
  height: number;
  /** Sets the width and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** The club's newest photo, over a generated cover that shows without one or while offline. */
export function ClubCover({ club, height, style }: ClubCoverProps) {
  const ringCentre = pickBySeed(RING_CENTRES, club.name);
  const isLarge = height > MAX_THUMBNAIL_HEIGHT;

  return (
    <View aria-hidden style={[styles.cover, { height }, style]}>
      <LinearGradient
        colors={pickBySeed(identityGradients, club.name)}
        start={{ x: ringCentre.cx / 100, y: 0 }}
        end={{ x: 1 - ringCentre.cx / 100, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            {...ringCentre}
            r={radius}
            fill="none"
            stroke={themeColors.dark.text}
            strokeOpacity={0.26 - index * 0.028}
            strokeWidth={isLarge ? 0.4 : 1.2}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: height * 0.32 }]}>
        {getInitials(club.name)}
      </Text>
      {club.cover && (
        <Image
          source={isLarge ? club.cover.url : club.cover.thumbnailUrl}
          recyclingKey={club.id}
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fonts.display, color: themeColors.dark.text },
});
