import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { DeleteEventButton } from '@/components/manager/DeleteEventButton';
import { RepeatField } from '@/components/manager/RepeatField';
import { ScheduleField } from '@/components/manager/ScheduleField';
import { SeriesSheet } from '@/components/manager/SeriesSheet';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioChips } from '@/components/ui/RadioChips';
import { textRules } from '@/constants/textRules';
import { eventKindValues, type EventInput, type EventKind } from '@/lib/api/schema';
import { useCreateEvents, useUpdateEvent } from '@/lib/hooks/events/useEventWrites';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useNow } from '@/lib/hooks/useNow';
import { checkOnline } from '@/lib/hooks/useWrite';
import {
  convertToSchedule,
  findScheduleError,
  getWallClockTime,
  suggestSchedule,
  type Schedule,
} from '@/lib/utils/eventSchedule';
import { applyFieldErrors } from '@/lib/utils/formErrors';
import { showToast } from '@/lib/utils/toast';
import type { ScreenProps } from '@/navigation/types';

interface EventValues {
  kind: EventKind;
  title: string;
  description: string;
  schedule: Schedule;
  weekCount: number;
}

export function EventFormScreen({ navigation, route }: ScreenProps<'EventForm'>) {
  const { club, event } = route.params;
  const { t } = useTranslation(['manager', 'events']);
  const nowMs = useNow();
  const form = useForm<EventValues>({
    defaultValues: {
      kind: route.params.kind,
      title: event?.title ?? '',
      description: event?.description ?? '',
      schedule: event ? convertToSchedule(event) : suggestSchedule(club, route.params.kind, nowMs),
      weekCount: 1,
    },
  });
  const { control, handleSubmit } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: schedule } = useController({ control, name: 'schedule' });
  const { field: weekCount } = useController({ control, name: 'weekCount' });
  const { allowLeaving } = useDiscardGuard(useFormState({ control }).isDirty);
  const { mutate: createEvents, isPending: isCreating } = useCreateEvents(club.id);
  const { mutate: updateEvent, isPending: isUpdating } = useUpdateEvent();
  // Set while `SeriesSheet` asks which weeks it applies to.
  const [seriesInput, setSeriesInput] = useState<EventInput | null>(null);
  // A past event can still be corrected.
  const earliestEnd = event ? undefined : getWallClockTime(club.timeZone, nowMs);
  const scheduleError = findScheduleError(schedule.value, earliestEnd);
  const saveCallbacks = {
    onSuccess: closeForm,
    onError: (error: Error) => applyFieldErrors(form, error),
  };

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  function saveEvent(values: EventValues) {
    const input = {
      kind: values.kind,
      title: values.title.trim(),
      description: values.description.trim(),
      ...values.schedule,
    };
    if (scheduleError) {
      showToast('error', scheduleError);
    } else if (!event) {
      createEvents({ ...input, weekCount: values.weekCount }, saveCallbacks);
    } else if (!event.seriesId) {
      updateEvent({ event, input, includeLaterWeeks: false }, saveCallbacks);
    } else if (checkOnline()) {
      setSeriesInput(input);
    }
  }

  return (
    <FormScreen
      header={{
        title: t(`event.${kind.value}.${event ? 'edit' : 'new'}`),
        trailing: event && <DeleteEventButton event={event} onDeleted={closeForm} />,
      }}
      footer={
        <Button
          label={
            event ? t('event.save') : t(`event.${kind.value}.post`, { count: weekCount.value })
          }
          isLoading={isCreating || isUpdating}
          onPress={handleSubmit(saveEvent)}
        />
      }
    >
      <RadioChips
        options={eventKindValues}
        value={kind.value}
        accessibilityLabel={t('event.kind')}
        getLabel={(option) => t(`events:kinds.${option}`)}
        onChange={(option) => kind.onChange(option)}
      />
      <FormTextField
        control={control}
        name="title"
        rule={textRules.eventTitle}
        label={t('event.title')}
        placeholder={t(`event.${kind.value}.titlePlaceholder`)}
      />
      <ScheduleField
        value={schedule.value}
        city={club.city}
        error={scheduleError}
        onChange={schedule.onChange}
      />
      {!event && (
        <RepeatField
          weekCount={weekCount.value}
          startsAt={schedule.value.startsAt}
          onChange={weekCount.onChange}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="description"
        rule={textRules.eventDescription}
        label={t('event.description')}
        placeholder={t(`event.${kind.value}.descriptionPlaceholder`)}
      />
      {event && seriesInput && (
        <SeriesSheet
          startsAt={seriesInput.startsAt}
          operation="save"
          onChoose={(includeLaterWeeks) =>
            updateEvent({ event, input: seriesInput, includeLaterWeeks }, saveCallbacks)
          }
          onClose={() => setSeriesInput(null)}
        />
      )}
    </FormScreen>
  );
}
