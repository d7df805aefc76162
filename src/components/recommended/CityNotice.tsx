import { useTranslation } from 'react-i18next';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { Notice } from '@/components/ui/Notice';
import { useLocateDevice } from '@/lib/hooks/location/useLocateDevice';

/** Says that a city is the fallback for the device's position. */
export function CityNotice({ cityName }: { cityName: string }) {
  const { t } = useTranslation('recommended');
  const locateDevice = useLocateDevice();

  return (
    <Notice
      icon={MapPinIcon}
      message={t('cityNotice', { city: cityName })}
      action={{ label: t('locate'), onPress: locateDevice }}
    />
  );
}
