import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { hasErrorCode } from '@/lib/api/errors';
import type { Page } from '@/lib/api/types';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { useWrite } from '@/lib/hooks/useWrite';
import { addClaimantToManagers } from '@/lib/query/cachedClaims';
import {
  clubKeys,
  CONTENT_DEPENDENT_KEYS,
  geoKeys,
  moderationKeys,
  userKeys,
} from '@/lib/query/keys';
import { listPagedItems, removePagedItems } from '@/lib/query/pagedCache';
import { showToast } from '@/lib/utils/toast';

type QueueName = Parameters<typeof moderationKeys.queue>[0];

/** What a decision outdates. The queue itself is edited in place, which keeps its scroll position. */
const DEPENDENT_KEYS: Record<QueueName, QueryKey[]> = {
  clubs: [clubKeys.all, geoKeys.hotspots, userKeys.activity],
  claims: [clubKeys.details, clubKeys.managed, userKeys.all],
  reports: [...CONTENT_DEPENDENT_KEYS, clubKeys.pinLists, userKeys.all],
  users: [moderationKeys.queue('reports')],
};

interface Decision {
  /** Of the queue's item. */
  id: string;
  successMessage: string;
}

export function usePendingClubs() {
  return useQueue('clubs', useServices().api.moderation.listPendingClubs);
}

export function useOpenClaims() {
  return useQueue('claims', useServices().api.moderation.listOpenClaims);
}

export function useReportedItems() {
  return useQueue('reports', useServices().api.moderation.listReportedItems);
}

export function useSuspendedUsers() {
  return useQueue('users', useServices().api.moderation.listSuspendedUsers);
}

export function useApproveSubmission(queue: 'clubs' | 'claims') {
  const { moderation } = useServices().api;
  const queryClient = useQueryClient();
  const approve = queue === 'clubs' ? moderation.approveClub : moderation.approveClaim;

  function updateOtherItems({ id }: Decision) {
    if (queue === 'claims') {
      addClaimantToManagers(queryClient, id);
    }
  }

  return useDecision(queue, ({ id }) => approve(id), updateOtherItems);
}

export function useRejectSubmission(queue: 'clubs' | 'claims') {
  const { moderation } = useServices().api;
  const reject = queue === 'clubs' ? moderation.rejectClub : moderation.rejectClaim;
  return useDecision(queue, ({ id, reason }: Decision & { reason: string }) => reject(id, reason));
}

export function useUpholdReport() {
  const { moderation } = useServices().api;
  return useDecision('reports', ({ id }) => moderation.upholdReport(id));
}

export function useDismissReport() {
  const { moderation } = useServices().api;
  return useDecision('reports', ({ id }) => moderation.dismissReport(id));
}

export function useReinstateUser() {
  const { moderation } = useServices().api;
  return useDecision('users', ({ id }) => moderation.reinstateUser(id));
}

function useQueue<Item>(queue: QueueName, fetchPage: (cursor?: string) => Promise<Page<Item>>) {
  const queryClient = useQueryClient();
  // Other moderators work on the same queue, so each visit starts from a new first page.
  const query = usePagedQuery({ queryKey: moderationKeys.queue(queue), fetchPage, gcTime: 0 });
  const { dataUpdatedAt } = query;

  // Cached counts would otherwise disagree with a list that has just loaded.
  useEffect(() => {
    if (dataUpdatedAt > 0) {
      void queryClient.invalidateQueries({ queryKey: moderationKeys.counts });
    }
  }, [queryClient, dataUpdatedAt]);

  return query;
}

/** Also succeeds for an item that was decided or deleted elsewhere: it leaves the queue either way. */
function useDecision<Input extends Decision = Decision>(
  queue: QueueName,
  sendDecision: (input: Input) => Promise<void>,
  onApplied?: (input: Input) => void,
) {
  const queryClient = useQueryClient();
  const { t } = useTranslation('moderation');
  const queryKey = moderationKeys.queue(queue);

  return useWrite({
    write: async (input: Input) => {
      try {
        await sendDecision(input);
        return { isApplied: true };
      } catch (error) {
        if (hasErrorCode(error, 'conflict', 'not_found')) {
          return { isApplied: false };
        }
        throw error;
      }
    },
    invalidates: [moderationKeys.counts, ...DEPENDENT_KEYS[queue]],
    onSuccess: async ({ isApplied }, input) => {
      // A further page in flight would be appended to the old pages, and bring the item back.
      await queryClient.cancelQueries({
        queryKey,
        predicate: ({ state }) => state.data !== undefined,
      });
      if (isApplied) {
        onApplied?.(input);
        showToast('success', input.successMessage);
      } else {
        showToast('error', t('alreadyDecided'));
      }
      removePagedItems<{ id: string }>(queryClient, queryKey, (item) => item.id === input.id);
      // Items may have arrived since the queue was loaded.
      if (listPagedItems(queryClient, queryKey).length === 0) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
