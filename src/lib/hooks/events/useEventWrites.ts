import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ClubEvent, EventInput, NewEventsInput } from '@/lib/api/schema';
import { useWrite } from '@/lib/hooks/useWrite';
import { clubKeys, eventKeys } from '@/lib/query/keys';
import { showToast } from '@/lib/utils/toast';

/** A club embeds its next events, and its rows and pins say whether it has a promotion. */
const EVENT_DEPENDENT_KEYS = [eventKeys.all, clubKeys.all];

interface EventSelection {
  event: ClubEvent;
  includeLaterWeeks: boolean;
}

export function useCreateEvents(clubId: string) {
  const { api } = useServices();
  const { t } = useTranslation('manager');

  return useWrite({
    write: (input: NewEventsInput) => api.events.createEvents(clubId, input),
    invalidates: EVENT_DEPENDENT_KEYS,
    onSuccess: ({ items }, { kind }) =>
      showToast('success', t(`event.${kind}.posted`, { count: items.length })),
  });
}

export function useUpdateEvent() {
  const { api } = useServices();
  const { t } = useTranslation('manager');

  return useWrite({
    write: ({ event, includeLaterWeeks, input }: EventSelection & { input: EventInput }) =>
      api.events.updateEvent(event.id, input, { includeLaterWeeks }),
    invalidates: EVENT_DEPENDENT_KEYS,
    onSuccess: () => showToast('success', t('event.saved')),
  });
}

export function useDeleteEvent() {
  const { api } = useServices();
  const { t } = useTranslation('manager');

  return useWrite({
    write: ({ event, includeLaterWeeks }: EventSelection) =>
      api.events.deleteEvent(event.id, { includeLaterWeeks }),
    invalidates: EVENT_DEPENDENT_KEYS,
    onSuccess: (_result, { event }) => showToast('success', t(`event.${event.kind}.deleted`)),
  });
}
