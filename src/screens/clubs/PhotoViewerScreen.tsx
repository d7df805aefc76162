import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useClub } from '@/lib/hooks/clubs/useClub';
import { useClubPhotos, useOwnPhotos } from '@/lib/hooks/photos/usePhotos';
import type { ScreenProps } from '@/navigation/types';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { photoId, clubId } = route.params;
  const isFocused = useIsFocused();

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      {clubId === undefined ? (
        <OwnPhotoViewer photoId={photoId} />
      ) : (
        <ClubPhotoViewer photoId={photoId} clubId={clubId} />
      )}
    </ThemeProvider>
  );
}

function OwnPhotoViewer({ photoId }: { photoId: string }) {
  const query = useOwnPhotos();

  return (
    <PhotoViewer
      initialPhotoId={photoId}
      photos={query.data ?? []}
      totalCount={undefined}
      query={query}
    />
  );
}

function ClubPhotoViewer({ photoId, clubId }: { photoId: string; clubId: string }) {
  const query = useClubPhotos(clubId);
  const { data: club } = useClub(clubId);
  // The club holds its newest photos. They are the fallback for a missing or outdated list.
  const photoLists = [query.data, club?.photos].filter((photos) => photos !== undefined);
  const photos = photoLists.find((list) => list.some(({ id }) => id === photoId)) ?? photoLists[0];
  const isComplete = photos === query.data && !query.hasNextPage;

  return (
    <PhotoViewer
      initialPhotoId={photoId}
      photos={photos ?? []}
      totalCount={isComplete ? undefined : club?.photoCount}
      query={query}
    />
  );
}
