import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import {
  SuspendedUserList,
  SuspendedUserSkeleton,
} from '@/components/moderation/SuspendedUserList';

export function SuspendedUsersScreen() {
  const { t } = useTranslation('moderation');

  return (
    <Screen header={{ title: t('suspension.listTitle') }}>
      <ModeratorGate skeleton={<SuspendedUserSkeleton />}>
        <SuspendedUserList />
      </ModeratorGate>
    </Screen>
  );
}
