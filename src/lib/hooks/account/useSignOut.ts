import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useConfirm } from '@/lib/hooks/useConfirm';
import { usePhotoDraftStore } from '@/lib/photos/drafts';
import { hasEnabledReminders } from '@/lib/reminders/parties';
import { queueRevocation } from '@/lib/session/revocation';
import { useReminderStore } from '@/lib/stores/reminderStore';
import { joinDetails } from '@/lib/utils/text';

/** `signOut` asks for confirmation, and ends the session on this device even when offline. */
export function useSignOut(): { signOut: () => Promise<void>; isSigningOut: boolean } {
  const { tokenStorage, crashReporter } = useServices();
  const { t } = useTranslation('auth');
  const { endSession } = useSession();
  const confirm = useConfirm();

  // Not `useWrite`, which refuses to run offline.
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await queueRevocation(tokenStorage).catch(crashReporter.reportError);
      await endSession();
    },
  });

  async function signOut() {
    const draftCount = usePhotoDraftStore.getState().drafts.length;
    const sentences = [
      draftCount > 0 && t('signOut.draftMessage', { count: draftCount }),
      hasEnabledReminders(useReminderStore.getState()) && t('signOut.reminderMessage'),
      t('signOut.message'),
    ];
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: joinDetails(sentences, ' '),
      confirmLabel: t('signOut.confirm'),
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { signOut, isSigningOut: isPending };
}
