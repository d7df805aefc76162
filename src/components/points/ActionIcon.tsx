import BellIcon from 'react-native-heroicons/solid/BellIcon';
import CameraIcon from 'react-native-heroicons/solid/CameraIcon';
import MegaphoneIcon from 'react-native-heroicons/solid/MegaphoneIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { IconCircle } from '@/components/ui/IconCircle';
import type { PointAction } from '@/lib/api/schema';

const ACTION_ICONS = {
  rate: { icon: StarIcon, color: 'accentGraphic' },
  photo: { icon: CameraIcon, color: 'favourite' },
  follow: { icon: BellIcon, color: 'success' },
  recommend: { icon: MegaphoneIcon, color: 'warning' },
} as const;

export function ActionIcon({ action }: { action: PointAction }) {
  return <IconCircle {...ACTION_ICONS[action]} />;
}
