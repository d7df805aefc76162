import moment from 'moment';
import { useTranslation } from 'react-i18next';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import type { ClubEvent } from '@/lib/api/schema';
import { useDeleteEvent } from '@/lib/hooks/events/useEventWrites';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import { LONG_DATE_FORMAT } from '@/lib/utils/eventTime';

interface DeleteEventButtonProps {
  event: ClubEvent;
  onDeleted: () => void;
}

export function DeleteEventButton({ event, onDeleted }: DeleteEventButtonProps) {
  const { t } = useTranslation(['manager', 'common']);
  const confirmWrite = useConfirmWrite();
  const { mutate: deleteEvent, isPending } = useDeleteEvent();

  async function confirmDeletion() {
    const isConfirmed = await confirmWrite({
      title: t('event.deleteTitle', { title: event.title }),
      message: t('event.deleteMessage', {
        date: moment.parseZone(event.startsAt).format(LONG_DATE_FORMAT),
      }),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      deleteEvent(event, { onSuccess: onDeleted });
    }
  }

  if (isPending) {
    return <Spinner />;
  }
  return (
    <IconButton
      icon={TrashIcon}
      color="danger"
      accessibilityLabel={t(`event.${event.kind}.delete`)}
      onPress={confirmDeletion}
    />
  );
}
