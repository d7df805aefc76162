import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import type { ClubEvent } from '@/lib/api/schema';
import { useDeleteEvent } from '@/lib/hooks/events/useEventWrites';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import { checkOnline } from '@/lib/hooks/useWrite';
import { LONG_DATE_FORMAT } from '@/lib/utils/eventTime';

import { SeriesSheet } from './SeriesSheet';

interface DeleteEventButtonProps {
  event: ClubEvent;
  onDeleted: () => void;
}

export function DeleteEventButton({ event, onDeleted }: DeleteEventButtonProps) {
  const { t } = useTranslation(['manager', 'common']);
  const confirmWrite = useConfirmWrite();
  const { mutate: deleteEvent, isPending } = useDeleteEvent();
  const [isSeriesSheetOpen, setIsSeriesSheetOpen] = useState(false);

  function deleteWeeks(includeLaterWeeks: boolean) {
    deleteEvent({ event, includeLaterWeeks }, { onSuccess: onDeleted });
  }

  function openSeriesSheet() {
    if (checkOnline()) {
      setIsSeriesSheetOpen(true);
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmWrite({
      title: t('event.deleteTitle', { title: event.title }),
      message: t('event.deleteMessage', {
        date: moment.parseZone(event.startsAt).format(LONG_DATE_FORMAT),
      }),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      deleteWeeks(false);
    }
  }

  if (isPending) {
    return <Spinner />;
  }
  return (
    <>
      <IconButton
        icon={TrashIcon}
        color="danger"
        accessibilityLabel={t(`event.${event.kind}.delete`)}
        onPress={event.seriesId ? openSeriesSheet : confirmDeletion}
      />
      {isSeriesSheetOpen && (
        <SeriesSheet
          startsAt={event.startsAt}
          operation="delete"
          onChoose={deleteWeeks}
          onClose={() => setIsSeriesSheetOpen(false)}
        />
      )}
    </>
  );
}
