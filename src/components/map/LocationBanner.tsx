import { useTranslation } from 'react-i18next';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { Notice } from '@/components/ui/Notice';
import { useDeviceLocation } from '@/contexts/LocationContext';
import { useServices } from '@/contexts/ServicesContext';

/** Explains location before the system asks, and offers the settings after a refusal. */
export function LocationBanner({ onLocate }: { onLocate: () => void }) {
  const { links } = useServices();
  const { permission } = useDeviceLocation();
  const { t } = useTranslation(['map', 'common']);

  if (permission === null || permission === 'granted') {
    return null;
  }
  if (permission === 'undetermined') {
    const action = { label: t('location.continue'), onPress: onLocate };
    return (
      <Notice isFloating icon={MapPinIcon} message={t('location.explanation')} action={action} />
    );
  }
  const action = { label: t('common:actions.openSettings'), onPress: () => links.openSettings() };
  return (
    <Notice
      isFloating
      icon={MapPinIcon}
      iconColor="warning"
      message={t('location.denied')}
      action={action}
    />
  );
}
