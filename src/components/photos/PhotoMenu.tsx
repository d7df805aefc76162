import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Photo } from '@/lib/api/schema';
import { useBlockUser } from '@/lib/hooks/account/useBlocks';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useDeletePhoto } from '@/lib/hooks/photos/usePhotos';

/** The author deletes a photo. Anyone else reports it, or reports or blocks the author. */
export function PhotoMenu({ photo }: { photo: Photo }) {
  const { t } = useTranslation('photos');
  const user = useCurrentUser();
  const deletePhoto = useDeletePhoto();
  const blockUser = useBlockUser();
  const { performAction } = useMemberActions();
  const [isOpen, setIsOpen] = useState(false);
  const name = photo.author.displayName;

  function openReport(targetType: 'photo' | 'user', targetId: string) {
    performAction({ type: 'report', target: { targetType, targetId, name } });
  }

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
          title={t('label', { name })}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: t('viewer.report'),
              icon: FlagIcon,
              onPress: () => openReport('photo', photo.id),
            },
            {
              label: t('viewer.reportAuthor', { name }),
              icon: UserIcon,
              onPress: () => openReport('user', photo.author.id),
            },
            user !== undefined && {
              label: t('viewer.blockAuthor', { name }),
              icon: NoSymbolIcon,
              isDestructive: true,
              onPress: () => blockUser(photo.author),
            },
          ]}
        />
      )}
    </>
  );
}
