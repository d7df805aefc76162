import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_TOUCH_TARGET, radii } from '@/constants/theme';
import { useDeletePhoto, useOwnPhotos } from '@/lib/hooks/photos/usePhotos';

import { OwnPhotoTile } from './OwnPhotoTile';

const MAX_PHOTO_COUNT = 6;
const CELL_PADDING = 3;
const DELETE_CIRCLE_SIZE = 32;
const SKELETON_HEIGHT = 112;

export function LatestPhotosSection({ photoCount }: { photoCount: number }) {
  const navigation = useNavigation();
  const { t } = useTranslation('profile');
  const query = useOwnPhotos();
  const deletePhoto = useDeletePhoto();

  return (
    <View>
      <SectionHeader
        title={t('photos.title')}
        detail={t('seeAll', { count: photoCount })}
        onPress={() => navigation.navigate('OwnPhotos')}
      />
      {query.data ? (
        <View style={styles.grid}>
          {query.data.slice(0, MAX_PHOTO_COUNT).map((photo) => (
            <View key={photo.id} style={styles.cell}>
              <OwnPhotoTile photo={photo} />
              <PressableSurface
                shape="circle"
                accessibilityLabel={t('photos.delete', { name: photo.club.name })}
                onPress={() => deletePhoto(photo)}
                style={styles.deleteButton}
              >
                <IconCircle icon={TrashIcon} size={DELETE_CIRCLE_SIZE} background="glassTint" />
              </PressableSurface>
            </View>
          ))}
        </View>
      ) : (
        <QueryFallback
          isCompact
          query={query}
          skeleton={<Skeleton height={SKELETON_HEIGHT} radius={radii.lg} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  deleteButton: {
    position: 'absolute',
    right: CELL_PADDING,
    bottom: CELL_PADDING,
    padding: (MIN_TOUCH_TARGET - DELETE_CIRCLE_SIZE) / 2,
    borderRadius: radii.capsule,
  },
});
