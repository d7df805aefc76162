import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';

import { PhotoPager, type PhotoSource } from './PhotoPager';

const SKELETON_HEIGHT = 300;

interface PhotoViewerProps extends PhotoSource {
  initialPhotoId: string;
}

/** The pager, or the reason why there is nothing to page through. */
export function PhotoViewer({ initialPhotoId, ...source }: PhotoViewerProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { t } = useTranslation('photos');
  const { photos, query } = source;
  // Kept once found, so that deleting the initial photo leaves the pager open on the others.
  const [initialIndex, setInitialIndex] = useState<number>();
  const foundIndex = photos.findIndex(({ id }) => id === initialPhotoId);
  if (initialIndex === undefined && foundIndex >= 0) {
    setInitialIndex(foundIndex);
  }
  const hasLostLastPhoto = initialIndex !== undefined && photos.length === 0 && query.isSuccess;

  useEffect(() => {
    if (hasLostLastPhoto && isFocused) {
      navigation.goBack();
    }
  }, [navigation, hasLostLastPhoto, isFocused]);

  if (initialIndex !== undefined && photos.length > 0) {
    return <PhotoPager initialIndex={Math.min(initialIndex, photos.length - 1)} {...source} />;
  }
  return (
    <Screen header={{ dismissKind: 'close' }}>
      <ScrollContent contentContainerStyle={styles.fallback}>
        {query.isSuccess && query.fetchStatus === 'idle' ? (
          <EmptyState
            icon={PhotoIcon}
            title={t('viewer.goneTitle')}
            message={t('viewer.goneMessage')}
            action={{ label: t('viewer.goBack'), onPress: () => navigation.goBack() }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<Skeleton height={SKELETON_HEIGHT} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, justifyContent: 'center' },
});
