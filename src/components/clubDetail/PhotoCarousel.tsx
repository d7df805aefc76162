import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { loadNextPage } from '@/components/ui/PagedList';
import type { Club } from '@/lib/api/schema';
import { useClubPhotos } from '@/lib/hooks/usePhotos';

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

  function handleSnap(index: number) {
    onIndexChange(index);
    if (index >= photos.length - RENDERED_PHOTO_COUNT) {
      loadNextPage(photosQuery);
    }
  }

  return (
    <Carousel
      data={photos}
      keyExtractor={(photo) => photo.id}
      loop={false}
      itemSize={width}
      renderWindowSize={RENDERED_PHOTO_COUNT}
      onConfigurePanGesture={limitToHorizontalSwipes}
      onSnapToItem={handleSnap}
      style={{ width, height }}
      renderItem={({ item: photo, index }) => (
        <Pressable
          role="button"
          accessibilityLabel={t('photo', {
            position: index + 1,
            count: club.photoCount,
            name: photo.author.displayName,
          })}
          onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, clubId: club.id })}
        >
          <PhotoImage photo={photo} size="full" style={{ width, height }} />
        </Pressable>
      )}
    />
  );
}

/** A vertical drag that starts on a photo scrolls the page. */
function limitToHorizontalSwipes(gesture: CarouselPanGesture) {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}
