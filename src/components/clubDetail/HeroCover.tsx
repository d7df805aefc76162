import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { RingArtwork } from '@/components/ui/RingArtwork';
import { Text } from '@/components/ui/Text';
import { radii, spacing, themeColors } from '@/constants/theme';
import type { ClubSummary } from '@/lib/api/schema';
import { getInitials } from '@/lib/utils/text';

const MONOGRAM_SIZE = 84;
/** Lifts the monogram clear of the club's name. */
const TITLE_CLEARANCE = 110;

interface HeroCoverProps {
  club: Pick<ClubSummary, 'id' | 'name' | 'cover'>;
  height: number;
}

/** Fills the hero of a club without photos, and of any club until its photos have loaded. */
export function HeroCover({ club, height }: HeroCoverProps) {
  const initial = getInitials(club.name, 1);

  return (
    <View aria-hidden style={[styles.cover, { height }]}>
      <RingArtwork seed={club.name} ringWidth={0.4} />
      <View style={styles.halo}>
        <View style={styles.monogram}>
          <Text variant="hero" allowFontScaling={false}>
            {initial}
          </Text>
        </View>
      </View>
      {club.cover && (
        <PhotoImage
          photo={{ ...club.cover, id: club.id, hidden: false }}
          size="full"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', paddingBottom: TITLE_CLEARANCE },
  halo: {
    padding: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: themeColors.dark.highlight,
  },
  monogram: {
    width: MONOGRAM_SIZE,
    height: MONOGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: themeColors.dark.backdrop,
  },
});
