import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { RingArtwork } from '@/components/ui/RingArtwork';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { radii, spacing, themeColors } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { ImageOrigin } from '@/lib/services/types';

const WINDOW_HEIGHT_FRACTION = 0.32;
const BACKDROP_BLUR_RADIUS = 30;

interface PhotoPreviewProps {
  clubName: string;
  imageUri: string | undefined;
  isPreparing: boolean;
  /** Left out while the image cannot be replaced. */
  onPick?: (origin: ImageOrigin) => void;
}

/** The picked image, uncropped, or an invitation to pick one. */
export function PhotoPreview({ clubName, imageUri, isPreparing, onPick }: PhotoPreviewProps) {
  const { t } = useTranslation('photos');
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const message = isPreparing ? t('add.preparing') : t('add.invitation');

  return (
    <ThemeProvider scheme="dark">
      <View style={[styles.frame, { minHeight }]}>
        {imageUri === undefined || isPreparing ? (
          <PressableSurface
            accessibilityLabel={message}
            disabled={isPreparing}
            onPress={() => onPick?.('camera')}
            style={styles.invitation}
          >
            <RingArtwork seed={clubName} ringWidth={0.4} />
            {isPreparing ? <Spinner size="large" /> : <Icon icon={CameraIcon} size={48} />}
            <Text variant="heading" align="center">
              {message}
            </Text>
          </PressableSurface>
        ) : (
          <>
            <Image
              source={imageUri}
              cachePolicy="none"
              blurRadius={BACKDROP_BLUR_RADIUS}
              accessibilityLabel=""
              style={styles.backdrop}
            />
            <Image
              source={imageUri}
              cachePolicy="none"
              contentFit="contain"
              accessible
              accessibilityLabel={t('add.preview')}
              style={StyleSheet.absoluteFill}
            />
            {onPick && (
              <View style={styles.actions}>
                <IconButton
                  variant="floating"
                  icon={CameraIcon}
                  accessibilityLabel={t('add.retake')}
                  onPress={() => onPick('camera')}
                />
                <IconButton
                  variant="floating"
                  icon={PhotoIcon}
                  accessibilityLabel={t('add.rechoose')}
                  onPress={() => onPick('library')}
                />
              </View>
            )}
          </>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  invitation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: themeColors.dark.cardBackground,
  },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.5 },
  actions: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
