import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { compressImage } from '@/lib/photos/compression';
import type { ImageOrigin } from '@/lib/services/types';
import { showToast } from '@/lib/utils/toast';

import { useConfirm } from './useConfirm';

interface PickOptions {
  cropToSquare: boolean;
}

/**
 * Both functions resolve to the URI of an upright JPEG within the upload limits, or to null when
 * the user cancels or has been shown the failure. Upload it with `files.createUploadFile`.
 */
export function usePickImage() {
  const { imagePicker, files, links } = useServices();
  const { t } = useTranslation(['photos', 'common']);
  const confirm = useConfirm();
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

  async function offerSettings(origin: ImageOrigin) {
    const shouldOpen = await confirm({
      title: t(`picker.refused.${origin}.title`),
      message: t(`picker.refused.${origin}.message`),
      confirmLabel: t('common:actions.openSettings'),
      isDestructive: false,
    });
    if (shouldOpen) {
      await links.openSettings();
    }
  }

  async function pickImage(origin: ImageOrigin, options?: PickOptions): Promise<string | null> {
    const result = await imagePicker.pickImage(origin, options).catch(() => null);
    if (result === null) {
      showToast('error', t(origin === 'camera' ? 'picker.noCamera' : 'picker.unreadable'));
    } else if (result.status === 'permissionDenied') {
      await offerSettings(origin);
    }
    return result?.status === 'picked' ? prepareImage(result.uri, options) : null;
  }

  return { pickImage, prepareImage, isPreparing };
}
