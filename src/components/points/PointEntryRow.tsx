import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { SummaryRow } from '@/components/ui/SummaryRow';
import type { PointEntry } from '@/lib/api/schema';
import { joinDetails } from '@/lib/utils/text';

import { ActionIcon } from './ActionIcon';
import { PointAmount } from './PointAmount';

export function PointEntryRow({ entry }: { entry: PointEntry }) {
  const navigation = useNavigation();
  const { t } = useTranslation(['profile', 'common']);
  const { action, clubId, clubName, points, createdAt } = entry;
  const details = [t(`history.actions.${action}`), moment(createdAt).format('ddd D MMM')];

  return (
    <PressableSurface
      shape="row"
      accessibilityLabel={joinDetails(
        [clubName, ...details, t('common:pointsEarned', { count: points })],
        ', ',
      )}
      onPress={() => navigation.navigate('ClubDetail', { clubId })}
    >
      <SummaryRow
        picture={<ActionIcon action={action} />}
        title={clubName}
        detail={joinDetails(details)}
        trailing={<PointAmount points={points} />}
      />
    </PressableSurface>
  );
}
