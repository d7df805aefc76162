import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/lib/hooks/useConnectivity';

import { Tag } from './Tag';

/** Renders nothing while the app is online. */
export function OfflineNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <View aria-live="polite" style={[styles.container, style]}>
      <Tag
        variant="floating"
        icon={SignalSlashIcon}
        iconColor="warning"
        label={t('offline.notice')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.xs, pointerEvents: 'none' },
});
