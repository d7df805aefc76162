import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { PhotoImage } from '@/components/photos/PhotoImage';
import type { Club, Photo } from '@/lib/api/schema';
import { useClubPhotos } from '@/lib/hooks/photos/usePhotos';
import { loadNextPage } from '@/lib/hooks/usePagedQuery';

const SWIPE_THRESHOLD = 10;
const RENDERED_PHOTO_COUNT = 3;

interface PhotoCarouselProps {
  club: Club;
  width: number;
  height: number;
  onIndexChange: (index: number) => void;
}

export function PhotoCarousel({ club, width, height, onIndexChange }: PhotoCarouselProps) {
  const navigation = useNavigation();
  const { t } = useTranslation('clubDetail');
  const photosQuery = useClubPhotos(club.id);
  const hasOlderPhotos = club.photoCount > club.photos.length;
  const photos = hasOlderPhotos ? (photosQuery.data ?? club.photos) : club.photos;

  function loadPhotosNearEnd(index: number) {
    if (index >= photos.length - RENDERED_PHOTO_COUNT) {
      void loadNextPage(photosQuery);
    }
  }

  return (
    <Carousel
      // A newly posted photo would otherwise be added out of view, before the shown one.
      key={photos[0]?.id}
      data={photos}
      keyExtractor={(photo) => photo.id}
      loop={false}
      itemSize={width}
      renderWindowSize={RENDERED_PHOTO_COUNT}
      onConfigurePanGesture={limitToHorizontalSwipes}
      onProgressChange={(progress) => onIndexChange(Math.round(progress))}
      onSnapToItem={loadPhotosNearEnd}
      style={{ width, height }}
      renderItem={({ item: photo, index }) => (
        <PhotoSlide
          photo={photo}
          accessibilityLabel={t('photo', {
            position: index + 1,
            count: club.photoCount,
            name: photo.author.displayName,
          })}
          onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, clubId: club.id })}
        />
      )}
    />
  );
}

interface PhotoSlideProps {
  photo: Photo;
  accessibilityLabel: string;
  onPress: () => void;
}

/** The slide moves with the finger, so a pressable would take the end of a swipe for a press. */
function PhotoSlide({ photo, accessibilityLabel, onPress }: PhotoSlideProps) {
  const tap = Gesture.Tap().maxDistance(SWIPE_THRESHOLD).runOnJS(true).onStart(onPress);

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        style={styles.slide}
      >
        <PhotoImage photo={photo} size="full" style={styles.image} />
      </View>
    </GestureDetector>
  );
}

/** A vertical drag that starts on a photo scrolls the page. */
function limitToHorizontalSwipes(gesture: CarouselPanGesture) {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

const styles = StyleSheet.create({
  slide: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
});
