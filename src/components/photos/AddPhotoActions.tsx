import { useTranslation } from 'react-i18next';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ActiveUpload } from '@/lib/hooks/photos/usePhotoDrafts';
import type { ImageOrigin } from '@/lib/services/types';

import { UploadProgress } from './UploadProgress';

interface PickActionsProps {
  isDisabled: boolean;
  onPick: (origin: ImageOrigin) => void;
}

export function PickActions({ isDisabled, onPick }: PickActionsProps) {
  const { t } = useTranslation('photos');

  return (
    <>
      <Button
        icon={CameraIcon}
        label={t('add.camera')}
        isDisabled={isDisabled}
        onPress={() => onPick('camera')}
      />
      <Button
        variant="secondary"
        icon={PhotoIcon}
        label={t('add.library')}
        isDisabled={isDisabled}
        onPress={() => onPick('library')}
      />
    </>
  );
}

interface UploadActionsProps {
  activeUpload: ActiveUpload | undefined;
  /** True after an attempt that failed or was cancelled. */
  hasDraft: boolean;
  onPost: () => void;
}

export function UploadActions({ activeUpload, hasDraft, onPost }: UploadActionsProps) {
  const { t } = useTranslation(['photos', 'common']);

  if (activeUpload) {
    return (
      <>
        <UploadProgress fraction={activeUpload.fraction} />
        <Button variant="plain" label={t('upload.cancel')} onPress={activeUpload.cancel} />
      </>
    );
  }
  if (hasDraft) {
    return (
      <>
        <Notice
          icon={ExclamationTriangleIcon}
          iconColor="warning"
          message={t('add.savedAsDraft')}
        />
        <Button icon={ArrowPathIcon} label={t('common:actions.retry')} onPress={onPost} />
      </>
    );
  }
  return <Button label={t('add.post')} onPress={onPost} />;
}
