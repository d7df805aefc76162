import { useTranslation } from 'react-i18next';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';

import { Tag } from '@/components/ui/Tag';

/** "+10 points": what an action will earn. Renders nothing when `points` is 0 or unknown. */
export function PointsTag({ points }: { points: number | undefined }) {
  const { t } = useTranslation();

  if (!points) {
    return null;
  }
  return (
    <Tag icon={BoltIcon} iconColor="accentText" label={t('pointsEarned', { count: points })} />
  );
}
