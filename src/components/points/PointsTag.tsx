import { useTranslation } from 'react-i18next';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';

import { Tag } from '@/components/ui/Tag';
import { useIsOnline } from '@/lib/hooks/useConnectivity';

/** "+10 points": what an action will earn. Renders nothing offline, or without `points`. */
export function PointsTag({ points }: { points: number | undefined }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!points || !isOnline) {
    return null;
  }
  return (
    <Tag icon={BoltIcon} iconColor="accentText" label={t('pointsEarned', { count: points })} />
  );
}
