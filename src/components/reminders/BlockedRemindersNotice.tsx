import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAreRemindersBlocked } from '@/lib/hooks/events/useReminders';

/** Renders nothing unless the permission was withdrawn after a reminder had been turned on. */
export function BlockedRemindersNotice() {
  const { links } = useServices();
  const { t } = useTranslation(['reminders', 'common']);
  const areRemindersBlocked = useAreRemindersBlocked();

  if (!areRemindersBlocked) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice
        icon={BellSlashIcon}
        iconColor="warning"
        message={t('blocked')}
        action={{ label: t('common:actions.openSettings'), onPress: () => links.openSettings() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm },
});
