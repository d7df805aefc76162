import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { RingArtwork } from '@/components/ui/RingArtwork';
import { photoScrim } from '@/constants/palettes';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { ClubSummary } from '@/lib/api/schema';

import { ClubCover } from './ClubCover';

interface ClubPhotoCardProps {
  club: ClubSummary;
  /** The card grows beyond it with large text. */
  minHeight: number;
  /** A `Tag` in the top left corner. */
  tag: ReactNode;
  /** A control of its own in the top right corner. */
  accessory?: ReactNode;
  accessibilityLabel: string;
  onPress: () => void;
  /** The text at the bottom of the photo. */
  children: ReactNode;
}

export function ClubPhotoCard({
  club,
  minHeight,
  tag,
  accessory,
  children,
  ...pressableProps
}: ClubPhotoCardProps) {
  return (
    <ThemeProvider scheme="dark">
      <View>
        <PressableSurface style={[styles.card, { minHeight }]} {...pressableProps}>
          {/* The initials of a generated cover would collide with the caption. */}
          {club.cover ? (
            <ClubCover club={club} height={minHeight} style={styles.cover} />
          ) : (
            <RingArtwork seed={club.name} ringWidth={0.4} />
          )}
          <View style={styles.tag}>{tag}</View>
          <LinearGradient colors={photoScrim} style={styles.caption}>
            {children}
          </LinearGradient>
        </PressableSurface>
        <View style={styles.accessory}>{accessory}</View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', overflow: 'hidden', borderRadius: radii.card },
  cover: { position: 'absolute', inset: 0, height: 'auto' },
  tag: { flexDirection: 'row', margin: spacing.md, marginRight: MIN_TOUCH_TARGET + spacing.lg },
  caption: { gap: spacing.xxs, padding: spacing.lg, paddingTop: spacing.xxxl },
  accessory: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
