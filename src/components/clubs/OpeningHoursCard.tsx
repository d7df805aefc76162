import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { OpeningHours } from '@/lib/api/schema';
import { formatWeekdayRange, groupOpeningHours, type HoursGroup } from '@/lib/utils/openingHours';
import { joinDetails } from '@/lib/utils/text';

interface OpeningHoursCardProps {
  hours: OpeningHours[];
  /** Imported hours that are not weekly, shown as written. */
  note?: string;
  /** Highlights the row of the current night. */
  currentWeekday?: number;
}

export function OpeningHoursCard({ hours, note = '', currentWeekday }: OpeningHoursCardProps) {
  const { t } = useTranslation(['clubDetail', 'clubs']);

  if (hours.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon={ClockIcon}
          label={note || t('clubs:opening.unknown')}
          description={t('hours.unknownHint')}
        />
      </ListGroup>
    );
  }
  return (
    <Card style={styles.card}>
      {groupOpeningHours(hours).map((group) => (
        <HoursRow
          key={group.weekdays.join()}
          group={group}
          isCurrent={group.weekdays.some((weekday) => weekday === currentWeekday)}
        />
      ))}
      {note !== '' && (
        <Text variant="detail" color="textMuted">
          {note}
        </Text>
      )}
    </Card>
  );
}

function HoursRow({ group, isCurrent }: { group: HoursGroup; isCurrent: boolean }) {
  const { t } = useTranslation('clubDetail');
  const isClosed = group.times.length === 0;
  const days = formatWeekdayRange(group.weekdays);
  const times = isClosed ? [t('hours.closed')] : group.times;
  const appearance = isCurrent
    ? ({ variant: 'bodyStrong', color: isClosed ? 'text' : 'success' } as const)
    : ({ variant: 'body', color: 'textMuted' } as const);

  return (
    <View
      accessible
      role="group"
      accessibilityLabel={joinDetails([days, ...times, isCurrent && t('hours.tonight')], ', ')}
      style={styles.row}
    >
      <Text {...appearance}>{days}</Text>
      <Text {...appearance} align="right" style={styles.times}>
        {times.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  times: { flexGrow: 1, maxWidth: '100%' },
});
