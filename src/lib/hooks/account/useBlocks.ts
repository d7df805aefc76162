import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { PublicUser } from '@/lib/api/schema';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import { usePagedQuery } from '@/lib/hooks/usePagedQuery';
import { useWrite } from '@/lib/hooks/useWrite';
import { CONTENT_DEPENDENT_KEYS, userKeys } from '@/lib/query/keys';
import { removePagedItems } from '@/lib/query/pagedCache';
import { showToast } from '@/lib/utils/toast';

const BLOCK_DEPENDENT_KEYS = [userKeys.blocks, ...CONTENT_DEPENDENT_KEYS];

export function useBlockedUsers() {
  const { api } = useServices();
  const { isSignedIn } = useSession();

  return usePagedQuery({
    queryKey: userKeys.blocks,
    fetchPage: (cursor) => api.blocks.listBlocks(cursor),
    enabled: isSignedIn,
  });
}

/** Returns a function that asks first, and then blocks the user. */
export function useBlockUser(): (user: PublicUser) => Promise<void> {
  const { api } = useServices();
  const confirmWrite = useConfirmWrite();
  const { t } = useTranslation('reports');
  const { mutate } = useWrite({
    write: (user: PublicUser) => api.blocks.addBlock(user.id),
    invalidates: BLOCK_DEPENDENT_KEYS,
    onSuccess: (_result, user) => showToast('success', t('block.done', { name: user.displayName })),
  });

  return async (user) => {
    const isConfirmed = await confirmWrite({
      title: t('block.title', { name: user.displayName }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
    });
    if (isConfirmed) {
      mutate(user);
    }
  };
}

export function useUnblockUser() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { t } = useTranslation('reports');

  return useWrite({
    write: (user: PublicUser) => api.blocks.removeBlock(user.id),
    invalidates: BLOCK_DEPENDENT_KEYS,
    onSuccess: (_result, user) => {
      removePagedItems<PublicUser>(queryClient, userKeys.blocks, ({ id }) => id === user.id);
      showToast('success', t('block.undone', { name: user.displayName }));
    },
  });
}
