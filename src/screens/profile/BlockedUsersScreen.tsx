import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import { Screen } from '@/components/layout/Screen';
import { UserRow } from '@/components/profile/UserRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import type { PublicUser } from '@/lib/api/schema';
import { useBlockedUsers, useUnblockUser } from '@/lib/hooks/account/useBlocks';

export function BlockedUsersScreen() {
  const { t } = useTranslation('settings');
  const query = useBlockedUsers();

  return (
    <Screen header={{ title: t('blocked.title') }}>
      <PagedList
        query={query}
        data={query.data}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        skeleton={<SummaryRowsSkeleton rowCount={4} />}
        emptyState={
          <EmptyState
            icon={NoSymbolIcon}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: PublicUser }) {
  const { t } = useTranslation('settings');
  const { mutate: unblockUser, isPending, variables: unblockedUser } = useUnblockUser();

  return (
    <View style={styles.row}>
      <UserRow
        user={user}
        accessory={
          <Button
            size="small"
            variant="secondary"
            label={t('blocked.unblock')}
            accessibilityLabel={t('blocked.unblockUser', { name: user.displayName })}
            // The list recycles this row, with its mutation, for other users.
            isLoading={isPending && unblockedUser.id === user.id}
            onPress={() => unblockUser(user)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
