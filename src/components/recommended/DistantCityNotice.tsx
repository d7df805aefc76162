import { useTranslation } from 'react-i18next';
import GlobeEuropeAfricaIcon from 'react-native-heroicons/outline/GlobeEuropeAfricaIcon';

import { Notice } from '@/components/ui/Notice';

interface DistantCityNoticeProps {
  cityName: string;
  isShown: boolean;
  onToggle: () => void;
}

/** Switches the picks between the device's position and the city on the map. */
export function DistantCityNotice({ cityName, isShown, onToggle }: DistantCityNoticeProps) {
  const { t } = useTranslation('recommended');
  const state = isShown ? 'shown' : 'offered';

  return (
    <Notice
      icon={GlobeEuropeAfricaIcon}
      message={t(`distantCity.${state}.message`, { city: cityName })}
      action={{ label: t(`distantCity.${state}.action`), onPress: onToggle }}
    />
  );
}
