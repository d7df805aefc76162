import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { FormScreen } from '@/components/layout/FormScreen';
import { AccountLosses, AccountLossesSkeleton } from '@/components/settings/AccountLosses';
import { ExportDataRow } from '@/components/settings/ExportDataRow';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDeleteAccount } from '@/lib/hooks/account/useAccount';
import { useCurrentUserQuery } from '@/lib/hooks/account/useCurrentUser';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const query = useCurrentUserQuery();
  const { deleteAccount, isDeleting } = useDeleteAccount();
  const user = query.data;
  const managedClubCount = user?.managedClubIds.length ?? 0;

  return (
    <FormScreen
      header={{ title: t('deletion.title') }}
      footer={
        user && (
          <Button
            variant="destructive"
            icon={TrashIcon}
            label={t('deletion.submit')}
            isLoading={isDeleting}
            onPress={() => deleteAccount(user)}
          />
        )
      }
    >
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          {t('deletion.heading')}
        </Text>
        <Text color="textMuted">{t('deletion.message')}</Text>
      </View>
      <Field label={t('deletion.lossTitle')} hint={t('deletion.kept')}>
        {user ? (
          <AccountLosses user={user} />
        ) : (
          <QueryFallback isCompact query={query} skeleton={<AccountLossesSkeleton />} />
        )}
        {managedClubCount > 0 && (
          <Notice
            icon={BuildingStorefrontIcon}
            iconColor="warning"
            message={t('deletion.managedClubs', { count: managedClubCount })}
          />
        )}
      </Field>
      <ListGroup>
        <ExportDataRow />
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm },
});
