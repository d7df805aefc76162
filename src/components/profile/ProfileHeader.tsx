import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';

/** Puts the Settings button beside its children, so that it is there in every state of the tab. */
export function ProfileHeader({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { t } = useTranslation('settings');

  return (
    <View style={styles.header}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon={Cog6ToothIcon}
        accessibilityLabel={t('title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1 },
});
