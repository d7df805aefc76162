import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { showToast } from '@/lib/utils/toast';

import { useMemberActions } from './useMemberActions';

/** On a 401, clears the token and the account's data, and opens Sign-in. */
export function useRejectedSessionRedirect(): void {
  const { api } = useServices();
  const { endSession } = useSession();
  const { openSignIn } = useMemberActions();
  const { t } = useTranslation();

  const handleRejection = useEffectEvent(async () => {
    await endSession();
    showToast('error', t('errors.sessionEnded'));
    openSignIn();
  });

  useEffect(() => api.connection.subscribe('sessionRejected', () => void handleRejection()), [api]);
}
