import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/lib/api/schema';
import { showToast } from '@/lib/utils/toast';

/** Returns a function that opens the device's maps app. It needs no connection to the API. */
export function useDirections(): (destination: Coordinates) => void {
  const { links } = useServices();
  const { t } = useTranslation('clubs');

  return ({ lat, lng }) => {
    links.openDirections({ lat, lng }).catch(() => showToast('error', t('navigateFailed')));
  };
}
