import { Image } from 'expo-image';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { RingArtwork } from '@/components/ui/RingArtwork';
import { themeColors } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import type { ClubSummary } from '@/lib/api/schema';
import { getInitials } from '@/lib/utils/text';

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
  const isLarge = height > MAX_THUMBNAIL_HEIGHT;

  return (
    <View aria-hidden style={[styles.cover, { height }, style]}>
      <RingArtwork seed={club.name} ringWidth={isLarge ? 0.4 : 1.2} />
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: height * (isLarge ? 0.32 : 0.42) }]}
      >
        {getInitials(club.name, 1)}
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
