import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { PasswordInput, Session } from '@/lib/api/schema';
import { useWrite } from '@/lib/hooks/useWrite';
import { setCachedUser } from '@/lib/query/cachedUser';
import { AUTHOR_DEPENDENT_KEYS } from '@/lib/query/keys';
import { queueRevocation } from '@/lib/session/revocation';
import { pendingPasswordStore } from '@/lib/stores/pendingPasswordStore';
import { showToast } from '@/lib/utils/toast';

import { useCurrentUser } from './useCurrentUser';
import { useFinishSignIn } from './useSignInFlow';

type MailedSecret = { token: string } | { email: string; code: string };

export function useRequestSignInMail({ showsErrorInline } = { showsErrorInline: true }) {
  const { api } = useServices();
  return useWrite({
    write: (email: string) => api.auth.requestSignInMail(email),
    showsErrorInline,
  });
}

/** Signs in with a mail's link or code, and sets the password that is waiting for it, if any. */
export function useVerifySignIn() {
  const { api } = useServices();
  const { t } = useTranslation('auth');
  const replaceSession = useReplaceSession();
  const finishSignIn = useFinishSignIn();

  return useWrite({
    write: async (secret: MailedSecret) => {
      const { newPassword } = pendingPasswordStore.getState();
      const session = await api.auth.verifySignIn({ ...secret, newPassword });
      return { ...(await replaceSession(session)), hasSetPassword: newPassword !== undefined };
    },
    showsErrorInline: true,
    onSuccess: ({ user, isAccountSwitch, hasSetPassword }) => {
      if (hasSetPassword) {
        showToast('success', t('password.saved'));
      } else if (!user.needsDisplayName) {
        showToast('success', t('signIn.done', { name: user.displayName }));
      }
      finishSignIn({ user, isAccountSwitch });
    },
  });
}

export function usePasswordSignIn() {
  const { api } = useServices();
  const replaceSession = useReplaceSession();
  const finishSignIn = useFinishSignIn();

  return useWrite({
    write: async (credentials: PasswordInput) =>
      replaceSession(await api.auth.signInWithPassword(credentials)),
    showsErrorInline: true,
    // The mutation cache would otherwise keep the password in memory after the screen closes.
    gcTime: 0,
    onSuccess: finishSignIn,
  });
}

/** The last step of a first sign-in. */
export function useChooseDisplayName() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const finishSignIn = useFinishSignIn();

  return useWrite({
    write: (displayName: string) => api.users.updateUser({ displayName }),
    invalidates: AUTHOR_DEPENDENT_KEYS,
    showsErrorInline: true,
    onSuccess: async (user) => {
      await setCachedUser(queryClient, user);
      finishSignIn({ user, isAccountSwitch: false });
    },
  });
}

/** Returns a function that starts `session`, and revokes the session of any other account. */
function useReplaceSession() {
  const { tokenStorage, crashReporter } = useServices();
  const { startSession } = useSession();
  const currentUser = useCurrentUser();

  return async (session: Session) => {
    if (currentUser && currentUser.id !== session.user.id) {
      await queueRevocation(tokenStorage).catch(crashReporter.reportError);
    }
    const { isAccountSwitch } = await startSession(session);
    return { user: session.user, isAccountSwitch };
  };
}
