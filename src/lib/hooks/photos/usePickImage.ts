import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useOfferSettings } from '@/lib/hooks/useConfirm';
import { compressImage } from '@/lib/photos/compression';
import type { ImageOrigin } from '@/lib/services/types';
import { showToast } from '@/lib/utils/toast';

interface PickOptions {
  cropToSquare: boolean;
}

/**
 * Both functions resolve to the URI of an upright JPEG within the upload limits, or to null when
 * the user cancels or has been shown the failure. Upload it with `files.createUploadFile`.
 */
export function usePickImage() {
  const { imagePicker, files } = useServices();
  const { t } = useTranslation('photos');
  const offerSettings = useOfferSettings();
  const [isPreparing, setIsPreparing] = useState(false);

  async function prepareImage(sourceUri: string, options?: PickOptions): Promise<string | null> {
    setIsPreparing(true);
    const uri = await compressImage(sourceUri, files, options).catch(() => null);
    setIsPreparing(false);
    if (uri === null) {
      showToast('error', t('picker.unreadable'));
    }
    return uri;
  }

  async function pickImage(origin: ImageOrigin, options?: PickOptions): Promise<string | null> {
    const result = await imagePicker.pickImage(origin, options).catch(() => null);
    if (result === null) {
      showToast('error', t(origin === 'camera' ? 'picker.noCamera' : 'picker.unreadable'));
    } else if (result.status === 'permissionDenied') {
      await offerSettings({
        title: t('picker.refused.title'),
        message: t('picker.refused.message'),
      });
    }
    return result?.status === 'picked' ? prepareImage(result.uri, options) : null;
  }

  return { pickImage, prepareImage, isPreparing };
}
