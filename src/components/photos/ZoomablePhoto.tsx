import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Photo } from '@/lib/api/schema';

import { PhotoImage } from './PhotoImage';
import { usePhotoGestures, type PhotoGestureOptions } from './usePhotoGestures';

interface ZoomablePhotoProps extends PhotoGestureOptions {
  photo: Photo;
}

export function ZoomablePhoto({ photo, ...options }: ZoomablePhotoProps) {
  const { t } = useTranslation('photos');
  const { gesture, transformStyle } = usePhotoGestures(photo, options);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.page}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <PhotoImage
            photo={photo}
            size="full"
            contentFit="contain"
            // The default decodes at the size of the view, which looks blurred when zoomed.
            allowDownscaling={false}
            accessibilityLabel={t('label', { name: photo.author.displayName })}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
