import moment from 'moment';
import { useTranslation } from 'react-i18next';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { LONG_DATE_FORMAT } from '@/lib/utils/eventTime';

interface SeriesSheetProps {
  startsAt: string;
  operation: 'save' | 'delete';
  onChoose: (includeLaterWeeks: boolean) => void;
  onClose: () => void;
}

/** Asks whether `operation` also applies to the later weeks of an event's series. */
export function SeriesSheet({ startsAt, operation, onChoose, onClose }: SeriesSheetProps) {
  const { t } = useTranslation('manager');
  const isDestructive = operation === 'delete';

  return (
    <ActionSheet
      title={t(`event.series.${operation}.title`)}
      actions={[
        {
          label: t('event.series.oneWeek'),
          description: moment.parseZone(startsAt).format(LONG_DATE_FORMAT),
          icon: CalendarIcon,
          isDestructive,
          onPress: () => onChoose(false),
        },
        {
          label: t('event.series.laterWeeks'),
          description: t(`event.series.${operation}.effect`),
          icon: ArrowPathIcon,
          isDestructive,
          onPress: () => onChoose(true),
        },
      ]}
      onClose={onClose}
    />
  );
}
