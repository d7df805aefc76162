import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { UserRow, UserRowSkeleton } from '@/components/profile/UserRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import type { PublicUser } from '@/lib/api/schema';
import { useReinstateUser, useSuspendedUsers } from '@/lib/hooks/moderation/useModerationQueue';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';

import { QueueList } from './QueueList';

export function SuspendedUserList() {
  const { t } = useTranslation('moderation');
  const query = useSuspendedUsers();

  return (
    <QueueList
      query={query}
      ItemCard={SuspendedUserCard}
      skeleton={<SuspendedUserSkeleton />}
      emptyState={
        <EmptyState
          icon={UsersIcon}
          title={t('suspension.emptyTitle')}
          message={t('suspension.emptyMessage')}
        />
      }
    />
  );
}

export function SuspendedUserSkeleton() {
  return (
    <Card style={styles.card}>
      <UserRowSkeleton />
    </Card>
  );
}

function SuspendedUserCard({ item: user }: { item: PublicUser }) {
  const { t } = useTranslation('moderation');
  const confirmWrite = useConfirmWrite();
  const { mutate: reinstateUser, isPending } = useReinstateUser();
  const name = user.displayName;

  async function confirmReinstatement() {
    const isConfirmed = await confirmWrite({
      title: t('suspension.reinstateTitle', { name }),
      message: t('suspension.reinstateMessage'),
      confirmLabel: t('suspension.reinstate'),
      isDestructive: false,
    });
    if (isConfirmed) {
      reinstateUser({ id: user.id, successMessage: t('suspension.reinstated', { name }) });
    }
  }

  return (
    <Card style={styles.card}>
      <UserRow
        user={user}
        accessory={
          <Button
            size="small"
            variant="secondary"
            label={t('suspension.reinstate')}
            accessibilityLabel={t('suspension.reinstateFor', { name })}
            isLoading={isPending}
            onPress={confirmReinstatement}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
