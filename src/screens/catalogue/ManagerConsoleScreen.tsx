import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/auth/AccessGate';
import { Screen } from '@/components/layout/Screen';
import { ManagedClubSkeleton } from '@/components/manager/ManagedClubCard';
import { ManagedClubList } from '@/components/manager/ManagedClubList';

export function ManagerConsoleScreen() {
  const { t } = useTranslation('manager');

  return (
    <Screen header={{ title: t('title') }}>
      <AccessGate skeleton={<ManagedClubSkeleton />}>
        <ManagedClubList />
      </AccessGate>
    </Screen>
  );
}
