import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MoonIcon from 'react-native-heroicons/outline/MoonIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { BLANK_RANGE, type HoursRange } from '@/lib/utils/hoursRanges';

import { WeekdayToggles } from './WeekdayToggles';

interface HoursRangeCardProps {
  range: HoursRange;
  accessibilityLabel: string;
  onChange: (range: HoursRange) => void;
  onRemove?: () => void;
}

export function HoursRangeCard({
  range,
  accessibilityLabel,
  onChange,
  onRemove,
}: HoursRangeCardProps) {
  const { DateTimePicker } = useServices();
  const { t } = useTranslation('clubForm');

  return (
    <Card role="group" accessibilityLabel={accessibilityLabel} style={styles.card}>
      <WeekdayToggles
        value={range.weekdays}
        onChange={(weekdays) => onChange({ ...range, weekdays })}
      />
      <View style={[styles.row, styles.firstRow]}>
        <Text>{t('hours.opens')}</Text>
        <DateTimePicker
          mode="time"
          value={range.open}
          accessibilityLabel={t('hours.opens')}
          onChange={(open) => onChange({ ...range, open })}
        />
      </View>
      <View style={styles.row}>
        <Text>{t('hours.closes')}</Text>
        {range.close === null ? (
          <Text color="textMuted">{t('hours.late')}</Text>
        ) : (
          <DateTimePicker
            mode="time"
            value={range.close}
            accessibilityLabel={t('hours.closes')}
            onChange={(close) => onChange({ ...range, close })}
          />
        )}
      </View>
      <View style={styles.row}>
        <Chip
          icon={MoonIcon}
          label={t('hours.openEnd')}
          isSelected={range.close === null}
          onPress={() =>
            onChange({ ...range, close: range.close === null ? BLANK_RANGE.close : null })
          }
        />
        {onRemove && (
          <IconButton
            variant="plain"
            icon={TrashIcon}
            color="textMuted"
            accessibilityLabel={t('hours.remove')}
            onPress={onRemove}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  firstRow: { marginTop: spacing.sm },
});
