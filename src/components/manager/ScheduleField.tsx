import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import {
  formatDuration,
  moveStart,
  replaceDate,
  replaceTime,
  setEndTime,
  splitDateTime,
  type Schedule,
} from '@/lib/utils/eventSchedule';

interface ScheduleFieldProps {
  value: Schedule;
  /** Names the time zone for the user. */
  city: string;
  error?: string;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleField({ value, city, error, onChange }: ScheduleFieldProps) {
  const { t } = useTranslation('manager');
  const { startsAt, endsAt } = value;

  return (
    <Field label={t('event.when', { city })} valueLabel={formatDuration(value)} error={error}>
      <ListGroup>
        <DateTimeRow
          boundary="start"
          value={startsAt}
          onChangeDate={(date) => onChange(moveStart(value, replaceDate(startsAt, date)))}
          onChangeTime={(time) => onChange(moveStart(value, replaceTime(startsAt, time)))}
        />
        <DateTimeRow
          boundary="end"
          value={endsAt}
          onChangeDate={(date) => onChange({ startsAt, endsAt: replaceDate(endsAt, date) })}
          onChangeTime={(time) => onChange(setEndTime(value, time))}
        />
      </ListGroup>
    </Field>
  );
}

interface DateTimeRowProps {
  boundary: 'start' | 'end';
  value: string;
  onChangeDate: (date: string) => void;
  onChangeTime: (time: string) => void;
}

function DateTimeRow({ boundary, value, onChangeDate, onChangeTime }: DateTimeRowProps) {
  const { DateTimePicker } = useServices();
  const { t } = useTranslation('manager');
  const { date, time } = splitDateTime(value);

  return (
    <View style={styles.row}>
      <Text variant="detailStrong" color="textMuted">
        {t(`event.${boundary}.label`, { weekday: moment.utc(value).format('dddd') })}
      </Text>
      <View style={styles.pickers}>
        <DateTimePicker
          mode="date"
          value={date}
          accessibilityLabel={t(`event.${boundary}.date`)}
          onChange={onChangeDate}
        />
        <DateTimePicker
          mode="time"
          value={time}
          accessibilityLabel={t(`event.${boundary}.time`)}
          onChange={onChangeTime}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
