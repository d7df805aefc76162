import { useTranslation } from 'react-i18next';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import { IconButton } from '@/components/ui/IconButton';

import { AddPinIcon } from './AddPinIcon';

interface MapButtonsProps {
  isFollowingDevice: boolean;
  onAddClub: () => void;
  onLocate: () => void;
}

export function MapButtons({ isFollowingDevice, onAddClub, onLocate }: MapButtonsProps) {
  const { t } = useTranslation('map');

  return (
    <>
      <IconButton
        variant="floating"
        icon={AddPinIcon}
        accessibilityLabel={t('addClub')}
        onPress={onAddClub}
      />
      <IconButton
        variant="floating"
        icon={ViewfinderCircleIcon}
        color={isFollowingDevice ? 'accentText' : 'text'}
        accessibilityLabel={t('location.locate')}
        onPress={onLocate}
      />
    </>
  );
}
