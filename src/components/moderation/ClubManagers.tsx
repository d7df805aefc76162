import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UserRow, UserRowSkeleton } from '@/components/profile/UserRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ClubSummary, PublicUser } from '@/lib/api/schema';
import { useClubManagers, useRemoveClubManager } from '@/lib/hooks/moderation/useModeration';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';

export function ClubManagers({ club }: { club: ClubSummary }) {
  const { t } = useTranslation('moderation');
  const query = useClubManagers(club.id);
  const managers = query.data?.items;

  return (
    <Field label={t('club.managers')}>
      <Card style={styles.card}>
        {!managers && <QueryFallback isCompact query={query} skeleton={<UserRowSkeleton />} />}
        {managers?.length === 0 && <Text color="textMuted">{t('club.noManagers')}</Text>}
        {managers?.map((manager) => (
          <ManagerRow key={manager.id} club={club} manager={manager} />
        ))}
      </Card>
    </Field>
  );
}

function ManagerRow({ club, manager }: { club: ClubSummary; manager: PublicUser }) {
  const { t } = useTranslation('moderation');
  const confirmWrite = useConfirmWrite();
  const { mutate: removeManager, isPending } = useRemoveClubManager(club.id);
  const name = manager.displayName;

  async function confirmRemoval() {
    const isConfirmed = await confirmWrite({
      title: t('club.removeTitle', { name }),
      message: t('club.removeMessage', { club: club.name }),
      confirmLabel: t('club.remove'),
    });
    if (isConfirmed) {
      removeManager(manager.id);
    }
  }

  return (
    <UserRow
      user={manager}
      accessory={
        <Button
          size="small"
          variant="destructive"
          label={t('club.remove')}
          accessibilityLabel={t('club.removeManager', { name })}
          isLoading={isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
