import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocation } from '@/contexts/LocationContext';
import type { Coordinates } from '@/lib/api/schema';
import { showToast } from '@/lib/utils/toast';

import { useLocateDevice } from './useLocateDevice';

/** Reports only a new, precise fix: the last known or a coarse one can be streets away. */
export function useLocateDoor(onLocated: (position: Coordinates) => void) {
  const { refreshPosition } = useDeviceLocation();
  const { t } = useTranslation(['clubForm', 'map']);
  const [isLocating, setIsLocating] = useState(false);

  async function requestPreciseFix() {
    setIsLocating(true);
    const fix = await refreshPosition();
    setIsLocating(false);
    if (fix && !fix.isApproximate) {
      onLocated({ lat: fix.lat, lng: fix.lng });
    } else {
      showToast('error', fix ? t('position.imprecise') : t('map:location.noFix'));
    }
  }

  const locateDoor = useLocateDevice(requestPreciseFix);
  return { locateDoor, isLocating };
}
