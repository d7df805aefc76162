import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import type { ClubFormValues } from '@/lib/utils/clubForm';
import {
  BLANK_RANGE,
  findHoursError,
  isBlankRange,
  type HoursRange,
} from '@/lib/utils/hoursRanges';

import { HoursNoteField } from './HoursNoteField';
import { HoursRangeCard } from './HoursRangeCard';

interface HoursFieldProps {
  control: Control<ClubFormValues>;
  /** The `hoursNote` of the club being edited. */
  note?: string;
}

export function HoursField({ control, note = '' }: HoursFieldProps) {
  const { t } = useTranslation('clubForm');
  const {
    field: { value: ranges, onChange },
    fieldState,
  } = useController({ control, name: 'hours', rules: { validate: findHoursError } });

  function replaceRange(rangeIndex: number, range: HoursRange) {
    onChange(ranges.map((other, index) => (index === rangeIndex ? range : other)));
  }

  function removeRange(rangeIndex: number) {
    const remainingRanges = ranges.filter((_, index) => index !== rangeIndex);
    onChange(remainingRanges.length > 0 ? remainingRanges : [BLANK_RANGE]);
  }

  return (
    <Field label={t('hours.label')} hint={t('hours.hint')} error={fieldState.error?.message}>
      {note !== '' && <HoursNoteField control={control} note={note} />}
      {ranges.map((range, index) => (
        <HoursRangeCard
          key={index}
          range={range}
          accessibilityLabel={t('hours.range', { number: index + 1 })}
          onChange={(changedRange) => replaceRange(index, changedRange)}
          onRemove={
            ranges.length === 1 && isBlankRange(range) ? undefined : () => removeRange(index)
          }
        />
      ))}
      {!ranges.some(isBlankRange) && (
        <Button
          size="small"
          variant="secondary"
          icon={PlusIcon}
          label={t('hours.add')}
          onPress={() => onChange([...ranges, BLANK_RANGE])}
        />
      )}
    </Field>
  );
}
