import { useTranslation } from 'react-i18next';

import { useDeviceLocation } from '@/contexts/LocationContext';
import type { Coordinates } from '@/lib/api/schema';
import { useOfferSettings } from '@/lib/hooks/useConfirm';
import { showToast } from '@/lib/utils/toast';

/** Returns the action of the locate button: it gets permission and a fix, or says what is missing. */
export function useLocateDevice(onLocated?: (position: Coordinates) => void): () => Promise<void> {
  const { permission, position, requestPermission, refreshPosition } = useDeviceLocation();
  const offerSettings = useOfferSettings();
  const { t } = useTranslation('map');

  return async () => {
    if (permission === 'blocked') {
      return offerSettings({
        title: t('location.blockedTitle'),
        message: t('location.blockedMessage'),
      });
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
