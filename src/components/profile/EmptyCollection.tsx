import { useTranslation } from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';

import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

const COLLECTION_ICONS = {
  favourites: HeartIcon,
  follows: BellIcon,
  ratings: StarIcon,
  photos: CameraIcon,
  history: BoltIcon,
  nightMap: MapPinIcon,
};

/** The empty state of one of the user's lists. Each is filled from a club's page, so it opens the map. */
export function EmptyCollection({ collection }: { collection: keyof typeof COLLECTION_ICONS }) {
  const { t } = useTranslation('profile');
  const openTab = useOpenTab();

  return (
    <EmptyState
      icon={COLLECTION_ICONS[collection]}
      title={t(`${collection}.emptyTitle`)}
      message={t(`${collection}.emptyMessage`)}
      action={{ label: t('findClubs'), onPress: () => openTab('Map') }}
    />
  );
}
