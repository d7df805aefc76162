import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Screen } from '@/components/layout/Screen';
import { useBottomClearance } from '@/components/layout/useBottomClearance';
import { EmptyCollection } from '@/components/profile/EmptyCollection';
import { OwnPhotoTile } from '@/components/profile/OwnPhotoTile';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import type { OwnPhoto } from '@/lib/api/schema';
import { useDeletePhoto, useOwnPhotos } from '@/lib/hooks/photos/usePhotos';
import { useNow } from '@/lib/hooks/useNow';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

const CELL_PADDING = 5;

export function OwnPhotosScreen() {
  const { t } = useTranslation('profile');
  const query = useOwnPhotos();
  const paddingBottom = useBottomClearance();

  return (
    <Screen header={{ title: t('photos.title') }}>
      <PagedList
        query={query}
        data={query.data}
        numColumns={2}
        renderItem={({ item }) => <PhotoCell photo={item} />}
        skeleton={<PhotoGridSkeleton />}
        emptyState={<EmptyCollection collection="photos" />}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - CELL_PADDING, paddingBottom }}
      />
    </Screen>
  );
}

function PhotoCell({ photo }: { photo: OwnPhoto }) {
  const { t } = useTranslation('profile');
  const deletePhoto = useDeletePhoto();
  const nowMs = useNow();

  return (
    <View style={styles.cell}>
      <OwnPhotoTile photo={photo} />
      <View style={styles.caption}>
        <View style={styles.labels}>
          <Text variant="detailStrong" numberOfLines={1}>
            {photo.club.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatTimeAgo(photo.createdAt, nowMs)}
          </Text>
        </View>
        <IconButton
          variant="plain"
          color="textMuted"
          icon={TrashIcon}
          accessibilityLabel={t('photos.delete', { name: photo.club.name })}
          onPress={() => deletePhoto(photo)}
        />
      </View>
    </View>
  );
}

function PhotoGridSkeleton() {
  const tileSize = useWindowDimensions().width / 2 - SCREEN_MARGIN - CELL_PADDING;

  return (
    <View style={styles.skeletonGrid}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton height={tileSize} radius={radii.lg} />
          <Skeleton width="60%" height={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  caption: { flexDirection: 'row', alignItems: 'center', marginRight: -CELL_PADDING },
  labels: { flex: 1 },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  skeletonCell: { width: '50%', gap: spacing.sm },
});
