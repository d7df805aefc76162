import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { SHORT_DATE_FORMAT } from '@/lib/utils/eventTime';

const MIN_WEEK_COUNT = 2;
const DEFAULT_WEEK_COUNT = 4;
const MAX_WEEK_COUNT = 26;
const PRESET_WEEK_COUNTS = [DEFAULT_WEEK_COUNT, 12, MAX_WEEK_COUNT];

interface RepeatFieldProps {
  /** 1 does not repeat. */
  weekCount: number;
  /** The wall-clock start of the first event. */
  startsAt: string;
  onChange: (weekCount: number) => void;
}

export function RepeatField({ weekCount, startsAt, onChange }: RepeatFieldProps) {
  const { t } = useTranslation('manager');
  const isRepeating = weekCount > 1;
  const lastDate = moment
    .utc(startsAt)
    .add(weekCount - 1, 'weeks')
    .format(SHORT_DATE_FORMAT);
  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        accessibilityLabel={t('event.repeat.fewer')}
        onPress={() => onChange(Math.max(weekCount - 1, MIN_WEEK_COUNT))}
      />
      <IconButton
        icon={PlusIcon}
        accessibilityLabel={t('event.repeat.more')}
        onPress={() => onChange(Math.min(weekCount + 1, MAX_WEEK_COUNT))}
      />
    </View>
  );

  return (
    <Field hint={isRepeating ? t('event.repeat.hint', { count: MAX_WEEK_COUNT }) : undefined}>
      <ListGroup>
        <SwitchRow
          icon={ArrowPathIcon}
          label={t('event.repeat.label')}
          isOn={isRepeating}
          onChange={(isOn) => onChange(isOn ? DEFAULT_WEEK_COUNT : 1)}
        />
        {isRepeating && (
          <ListRow
            label={t('event.repeat.weeks', { count: weekCount })}
            description={t('event.repeat.last', { date: lastDate })}
            trailing={stepper}
          />
        )}
      </ListGroup>
      {isRepeating && (
        <ChipGroup>
          {PRESET_WEEK_COUNTS.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={t('event.repeat.weeks', { count })}
              isSelected={count === weekCount}
              onPress={() => onChange(count)}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing.sm },
});
