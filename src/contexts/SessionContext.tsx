import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Session } from '@/lib/api/schema';
import { userKeys } from '@/lib/query/keys';
import { eraseAccountData, setDataOwner } from '@/lib/session/accountData';

import { useServices } from './ServicesContext';

interface SessionState {
  isSignedIn: boolean;
  startSession: (session: Session) => Promise<void>;
  /** Forgets the token and the account's data on this device. It sends no request. */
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

  // Responses depend on who asks. This runs after members' queries have been enabled or disabled.
  useEffect(() => {
    if (status.hasChanged) {
      void queryClient.invalidateQueries();
    }
  }, [queryClient, status]);

  async function startSession({ token, user }: Session) {
    // A change of password has revoked the old token, so no further request may use it.
    services.api.connection.setToken(token);
    await services.tokenStorage.saveToken(token);
    await setDataOwner(user.id, queryClient, services);
    queryClient.setQueryData(userKeys.profile, user);
    setStatus({ isSignedIn: true, hasChanged: true });
  }

  async function endSession() {
    services.api.connection.setToken(null);
    setStatus({ isSignedIn: false, hasChanged: true });
    await Promise.all([
      eraseAccountData(queryClient, services),
      services.tokenStorage.deleteToken(),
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
