import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';

import type { Session } from '@/lib/api/schema';
import { useIsInForeground, useIsOnline } from '@/lib/hooks/useConnectivity';
import { getCachedUser } from '@/lib/query/cachedUser';
import { invalidateKeys } from '@/lib/query/invalidateKeys';
import { ROOT_KEY, userKeys } from '@/lib/query/keys';
import { eraseAccountData, setDataOwner } from '@/lib/session/accountData';
import { sendPendingRevocations } from '@/lib/session/revocation';

import { useServices } from './ServicesContext';

interface SessionState {
  isSignedIn: boolean;
  /** `isAccountSwitch` is true when another account was signed in earlier in this launch. */
  startSession: (session: Session) => Promise<{ isAccountSwitch: boolean }>;
  /** Forgets the token and the account's data on this device. */
  endSession: () => Promise<void>;
}

const SessionContext = createContext<SessionState | null>(null);

interface SessionProviderProps {
  isInitiallySignedIn: boolean;
  children: ReactNode;
}

export function SessionProvider({ isInitiallySignedIn, children }: SessionProviderProps) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [status, setStatus] = useState({ isSignedIn: isInitiallySignedIn, hasChanged: false });
  const lastUserId = useRef<string>(undefined);
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  // Responses depend on who asks. This runs after members' queries have been enabled or disabled.
  useEffect(() => {
    if (status.hasChanged) {
      void invalidateKeys(queryClient, [ROOT_KEY]);
    }
  }, [queryClient, status]);

  // A change of `status` can follow a newly queued revocation.
  useEffect(() => {
    if (isOnline && isInForeground) {
      sendPendingRevocations(services).catch(services.crashReporter.reportError);
    }
  }, [services, status, isOnline, isInForeground]);

  function getLastUserId() {
    return getCachedUser(queryClient)?.id ?? lastUserId.current;
  }

  async function startSession({ token, user }: Session) {
    const previousUserId = getLastUserId();
    // A change of password has revoked the old token, so no further request may use it.
    services.api.connection.setToken(token);
    // If the keychain fails, the session lasts for this launch.
    await services.tokenStorage.saveToken(token).catch(services.crashReporter.reportError);
    await setDataOwner(user.id, queryClient, services);
    queryClient.setQueryData(userKeys.profile, user);
    setStatus({ isSignedIn: true, hasChanged: true });
    return { isAccountSwitch: previousUserId !== undefined && previousUserId !== user.id };
  }

  async function endSession() {
    lastUserId.current = getLastUserId();
    services.api.connection.setToken(null);
    setStatus({ isSignedIn: false, hasChanged: true });
    await Promise.all([
      eraseAccountData(queryClient, services),
      services.tokenStorage.deleteToken().catch(services.crashReporter.reportError),
    ]);
  }

  return (
    <SessionContext value={{ isSignedIn: status.isSignedIn, startSession, endSession }}>
      {children}
    </SessionContext>
  );
}

export function useSession(): SessionState {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionProvider');
  }
  return session;
}
