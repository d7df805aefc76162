import { useTranslation } from 'react-i18next';

import { useDeviceLocation } from '@/contexts/LocationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/lib/api/schema';
import { showToast } from '@/lib/utils/toast';

import { useConfirm } from './useConfirm';

/** Returns the action of the locate button: it gets permission and a fix, or says what is missing. */
export function useLocateDevice(onLocated?: (position: Coordinates) => void): () => Promise<void> {
  const { links } = useServices();
  const { permission, position, requestPermission, refreshPosition } = useDeviceLocation();
  const confirm = useConfirm();
  const { t } = useTranslation(['map', 'common']);

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('location.blockedTitle'),
      message: t('location.blockedMessage'),
      confirmLabel: t('common:actions.openSettings'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await links.openSettings();
    }
  }

  return async () => {
    if (permission === 'blocked') {
      return offerSettings();
    }
    if (permission !== 'granted' && (await requestPermission()) !== 'granted') {
      return;
    }
    const fix = position ?? (await refreshPosition());
    if (fix) {
      onLocated?.(fix);
    } else {
      showToast('error', t('location.noFix'));
    }
  };
}
