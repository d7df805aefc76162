import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { useReaderActions } from '@/components/reports/useReaderActions';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Photo } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useDeletePhoto } from '@/lib/hooks/photos/usePhotos';

/** The author deletes a photo. Anyone else reports it, or reports or blocks the author. */
export function PhotoMenu({ photo }: { photo: Photo }) {
  const { t } = useTranslation('photos');
  const user = useCurrentUser();
  const deletePhoto = useDeletePhoto();
  const readerActions = useReaderActions('photo', photo);
  const [isOpen, setIsOpen] = useState(false);

  if (user?.id === photo.author.id) {
    return (
      <IconButton
        variant="floating"
        icon={TrashIcon}
        accessibilityLabel={t('delete.action')}
        onPress={() => deletePhoto(photo)}
      />
    );
  }
  return (
    <>
      <IconButton
        variant="floating"
        icon={EllipsisHorizontalIcon}
        accessibilityLabel={t('viewer.options')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('label', { name: photo.author.displayName })}
          onClose={() => setIsOpen(false)}
          actions={readerActions}
        />
      )}
    </>
  );
}
