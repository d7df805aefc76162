import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useOfferSettings } from '@/lib/hooks/useConfirm';
import { compressImage } from '@/lib/photos/compression';
import type { ImageOrigin } from '@/lib/services/types';
import { openPickStore, type PickForm } from '@/lib/stores/openPickStore';
import { showToast } from '@/lib/utils/toast';

interface PickImageOptions {
  cropToSquare: boolean;
  /** The result of this form's interrupted pick, which is treated as just picked. */
  recoveredUri: string | undefined;
  /** Receives the URI of an upright JPEG within the upload limits. */
  onPicked: (uri: string) => void;
}

/** `pickImage` opens the camera or the library, compresses the result and shows any failure. */
export function usePickImage({ cropToSquare, recoveredUri, onPicked }: PickImageOptions) {
  const { imagePicker, files } = useServices();
  const { t } = useTranslation('photos');
  const offerSettings = useOfferSettings();
  const { mutate: prepareImage, isPending: isPreparing } = useMutation({
    mutationFn: (sourceUri: string) => compressImage(sourceUri, files, { cropToSquare }),
    onSuccess: (uri) => onPicked(uri),
    onError: () => showToast('error', t('picker.unreadable')),
  });

  useEffect(() => {
    if (recoveredUri) {
      openPickStore.setState({ pick: null });
      prepareImage(recoveredUri);
    }
  }, [recoveredUri, prepareImage]);

  async function pickImage(origin: ImageOrigin, form: PickForm): Promise<void> {
    await openPickStore.setState({ pick: form });
    const result = await imagePicker.pickImage(origin, { cropToSquare }).catch(() => null);
    openPickStore.setState({ pick: null });
    if (result === null) {
      showToast('error', t(origin === 'camera' ? 'picker.noCamera' : 'picker.unreadable'));
    } else if (result.status === 'picked') {
      prepareImage(result.uri);
    } else if (result.status === 'permissionDenied') {
      await offerSettings({
        title: t('picker.refused.title'),
        message: t('picker.refused.message'),
      });
    }
  }

  return { pickImage, isPreparing };
}
