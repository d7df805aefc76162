import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { AccessGate } from '@/components/auth/AccessGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

interface ModeratorGateProps {
  skeleton: ReactNode;
  children: ReactNode;
}

export function ModeratorGate(props: ModeratorGateProps) {
  const { t } = useTranslation('moderation');
  const openTab = useOpenTab();

  return (
    <AccessGate
      isAllowed={(user) => user.role === 'moderator'}
      refusal={
        <EmptyState
          icon={ShieldCheckIcon}
          title={t('refusal.title')}
          message={t('refusal.message')}
          action={{ label: t('refusal.action'), onPress: () => openTab('Map') }}
        />
      }
      {...props}
    />
  );
}
