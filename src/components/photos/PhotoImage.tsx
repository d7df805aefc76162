import { Image, type ImageProps } from 'expo-image';

import { useServices } from '@/contexts/ServicesContext';
import type { Photo, PhotoSize } from '@/lib/api/schema';

const FADE_DURATION_MS = 180;

interface PhotoImageProps extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'blurRadius' | 'allowDownscaling'
> {
  photo: Pick<Photo, 'id' | 'url' | 'thumbnailUrl' | 'hidden'>;
  size: PhotoSize;
  /** Left out inside a labelled control, where the image is decorative. */
  accessibilityLabel?: string;
}

export function PhotoImage({ photo, size, accessibilityLabel = '', ...props }: PhotoImageProps) {
  const { api } = useServices();
  // The server serves a hidden photo only to its author and to moderators.
  const headers = photo.hidden ? api.connection.getAuthHeaders() : undefined;
  const thumbnail = { uri: photo.thumbnailUrl, headers };

  return (
    <Image
      source={size === 'full' ? { uri: photo.url, headers } : thumbnail}
      placeholder={size === 'full' && !photo.hidden ? thumbnail : undefined}
      placeholderContentFit={props.contentFit ?? 'cover'}
      // The disk cache outlives the session, so it must not hold what only this account may see.
      cachePolicy={photo.hidden ? 'none' : 'disk'}
      recyclingKey={photo.id}
      draggable={false}
      transition={FADE_DURATION_MS}
      accessible={accessibilityLabel !== ''}
      accessibilityLabel={accessibilityLabel}
      {...props}
    />
  );
}
