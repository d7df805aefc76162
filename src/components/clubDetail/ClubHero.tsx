import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SCREEN_HEADER_HEIGHT } from '@/components/layout/ScreenHeader';
import { RingArtwork } from '@/components/ui/RingArtwork';
import { Tag } from '@/components/ui/Tag';
import { photoFade, photoScrim } from '@/constants/palettes';
import { MIN_TOUCH_TARGET, SCREEN_MARGIN, spacing, themeColors } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Club, ClubPin } from '@/lib/api/schema';

import { HeroCover } from './HeroCover';
import { PhotoCarousel } from './PhotoCarousel';
import { HERO_OVERLAP, useHeroLayout } from './useHeroLayout';

const [CLEAR, SHADED] = photoScrim;

interface ClubHeroProps {
  club: Club | ClubPin;
  scrollOffset: SharedValue<number>;
  /** Lies on the lower part of the photo. */
  children: ReactNode;
}

/** The photos scroll at half speed, and stretch when the page is pulled down. */
export function ClubHero({ club, scrollOffset, children }: ClubHeroProps) {
  const { t } = useTranslation('clubDetail');
  const { width, height, topInset } = useHeroLayout();
  const [photoIndex, setPhotoIndex] = useState(0);
  const hasPhotos = 'photos' in club && club.photos.length > 0;
  const stretchStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + Math.max(-scrollOffset.get(), 0) / height }],
  }));
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(scrollOffset.get(), 0) / 2 }],
  }));

  return (
    <ThemeProvider scheme="dark">
      <View style={[styles.hero, { minHeight: height, paddingTop: height / 2 }]}>
        <Animated.View style={[styles.frame, { height }, stretchStyle]}>
          <Animated.View style={parallaxStyle}>
            {hasPhotos ? (
              <>
                {/* Shows until a photo has loaded, and so offline. */}
                <RingArtwork seed={club.name} ringWidth={0.4} />
                <PhotoCarousel
                  club={club}
                  width={width}
                  height={height}
                  onIndexChange={setPhotoIndex}
                />
              </>
            ) : (
              <HeroCover club={club} height={height} />
            )}
          </Animated.View>
          <LinearGradient colors={[SHADED, CLEAR]} style={[styles.scrim, styles.topScrim]} />
          <LinearGradient
            colors={photoFade}
            locations={[0, 0.4, 0.75, 1]}
            style={[styles.scrim, styles.bottomScrim]}
          />
        </Animated.View>
        {hasPhotos && club.photoCount > 1 && (
          <View aria-hidden style={[styles.counter, { top: topInset }]}>
            <Tag
              variant="floating"
              icon={PhotoIcon}
              label={t('photoCounter', {
                // The shown photo can have been deleted in the viewer.
                position: Math.min(photoIndex + 1, club.photoCount),
                count: club.photoCount,
              })}
            />
          </View>
        )}
        <View style={styles.content}>{children}</View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', backgroundColor: themeColors.dark.background },
  frame: {
    position: 'absolute',
    top: 0,
    width: '100%',
    overflow: 'hidden',
    transformOrigin: 'bottom',
  },
  scrim: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  topScrim: { top: 0, height: '28%' },
  bottomScrim: { bottom: -1, height: 220 },
  counter: {
    position: 'absolute',
    right: SCREEN_MARGIN + MIN_TOUCH_TARGET + spacing.sm,
    height: SCREEN_HEADER_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: HERO_OVERLAP + spacing.md,
    pointerEvents: 'none',
  },
});
