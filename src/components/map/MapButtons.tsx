import { useTranslation } from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import { IconButton } from '@/components/ui/IconButton';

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
        icon={PlusIcon}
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
