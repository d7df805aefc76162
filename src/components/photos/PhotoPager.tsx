import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { OverlayHeader } from '@/components/layout/ScreenHeader';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { PagingFooter } from '@/components/ui/PagedList';
import { themeColors } from '@/constants/theme';
import type { Photo } from '@/lib/api/schema';
import { loadNextPage, type PagedQuery } from '@/lib/hooks/usePagedQuery';

import { PhotoCounter } from './PhotoCounter';
import { PhotoDetails } from './PhotoDetails';
import { PhotoImage } from './PhotoImage';
import { PhotoMenu } from './PhotoMenu';
import { DRAG_THRESHOLDS } from './usePhotoGestures';
import { ZoomablePhoto } from './ZoomablePhoto';

/** The next page loads when this many photos remain. */
const PRELOAD_MARGIN = 3;
const MOUNTED_PHOTO_COUNT = 3;
const BACKDROP_BLUR_RADIUS = 50;

export interface PhotoSource {
  photos: Photo[];
  /** The length of the whole list, while `photos` holds only its start. */
  totalCount: number | undefined;
  query: PagedQuery<Photo>;
}

interface PhotoPagerProps extends PhotoSource {
  initialIndex: number;
}

function limitToHorizontalDrags(gesture: CarouselPanGesture) {
  gesture.maxPointers(1).activeOffsetX(DRAG_THRESHOLDS).failOffsetY(DRAG_THRESHOLDS);
}

export function PhotoPager({ photos, totalCount = 0, query, initialIndex }: PhotoPagerProps) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [carouselIndex, setCarouselIndex] = useState(initialIndex);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  // The list shrinks when a photo is deleted, before the carousel reports its new position.
  const index = Math.min(carouselIndex, photos.length - 1);
  const photo = photos[index];
  const isNearEnd = photos.length - index <= PRELOAD_MARGIN;

  useEffect(() => {
    if (isNearEnd && query.fetchStatus === 'idle') {
      void loadNextPage(query);
    }
  }, [isNearEnd, query]);

  if (!photo) {
    return null;
  }
  const isZoomed = photo.id === zoomedPhotoId;

  return (
    <View style={styles.container}>
      <PhotoImage
        photo={photo}
        size="thumbnail"
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={styles.backdrop}
      />
      <Carousel
        ref={carouselRef}
        data={photos}
        keyExtractor={({ id }) => id}
        defaultIndex={initialIndex}
        renderWindowSize={MOUNTED_PHOTO_COUNT}
        scrollEnabled={!isZoomed}
        onConfigurePanGesture={limitToHorizontalDrags}
        onProgressChange={(progress) => setCarouselIndex(Math.round(progress))}
        style={{ width, height }}
        renderItem={({ item }) => (
          <ZoomablePhoto
            photo={item}
            pageSize={{ width, height }}
            isZoomed={item.id === zoomedPhotoId}
            onZoomChange={(hasZoom) => setZoomedPhotoId(hasZoom ? item.id : null)}
            onDismiss={() => navigation.goBack()}
          />
        )}
      />
      <OverlayHeader
        dismissKind="close"
        trailing={
          <>
            <PhotoCounter
              index={index}
              total={Math.max(totalCount, photos.length)}
              onStep={(direction) => carouselRef.current?.[direction]()}
            />
            <PhotoMenu key={photo.id} photo={photo} />
          </>
        }
      >
        <OfflineNotice />
        {index === photos.length - 1 && <PagingFooter query={query} />}
      </OverlayHeader>
      {!isZoomed && <PhotoDetails photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: themeColors.dark.background },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.3 },
});
