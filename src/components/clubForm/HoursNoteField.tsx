import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import { Notice } from '@/components/ui/Notice';
import type { ClubFormValues } from '@/lib/utils/clubForm';

interface HoursNoteFieldProps {
  control: Control<ClubFormValues>;
  note: string;
}

/** Shows a club's imported hours note, and lets the editor remove it. */
export function HoursNoteField({ control, note }: HoursNoteFieldProps) {
  const { t } = useTranslation('clubForm');
  const {
    field: { value: isRemoved, onChange },
  } = useController({ control, name: 'removeHoursNote' });
  const state = isRemoved ? 'removed' : 'kept';

  return (
    <Notice
      icon={ClockIcon}
      message={t(`hours.note.${state}.message`, { note })}
      action={{ label: t(`hours.note.${state}.action`), onPress: () => onChange(!isRemoved) }}
    />
  );
}
