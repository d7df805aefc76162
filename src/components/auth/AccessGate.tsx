import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useSession } from '@/contexts/SessionContext';
import type { User } from '@/lib/api/schema';
import { useCurrentUserQuery } from '@/lib/hooks/account/useCurrentUser';

import { GuestPrompt } from './GuestPrompt';

interface AccessGateProps {
  /** By default every member is allowed. */
  isAllowed?: (user: User) => boolean;
  /** Tells a member who is not allowed what to do instead. */
  refusal?: ReactNode;
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders a screen's content only for the users who may use it. */
export function AccessGate({ isAllowed, refusal, skeleton, children }: AccessGateProps) {
  const { t } = useTranslation('claims');
  const { isSignedIn } = useSession();
  const query = useCurrentUserQuery();
  const { data: user, refetch } = query;

  // A moderator may have granted or withdrawn a permission since the profile was cached.
  useEffect(() => {
    if (isSignedIn) {
      void refetch();
    }
  }, [isSignedIn, refetch]);

  if (!isSignedIn) {
    return (
      <ScrollContent>
        <GuestPrompt message={t('guest')} />
      </ScrollContent>
    );
  }
  if (user && (!isAllowed || isAllowed(user))) {
    return children;
  }
  return (
    <ScrollContent>
      {query.isSuccess && query.isFetchedAfterMount ? (
        refusal
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollContent>
  );
}
