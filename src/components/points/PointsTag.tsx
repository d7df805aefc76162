import { useTranslation } from 'react-i18next';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';

import { Tag } from '@/components/ui/Tag';
import type { PointAction } from '@/lib/api/schema';
import { useActionPoints } from '@/lib/hooks/account/usePointRules';

/** "+10 points": what `action` will earn. */
export function PointsTag({ action }: { action: PointAction }) {
  const { t } = useTranslation();
  const points = useActionPoints(action);

  if (points === undefined) {
    return null;
  }
  return (
    <Tag icon={BoltIcon} iconColor="accentText" label={t('pointsEarned', { count: points })} />
  );
}
