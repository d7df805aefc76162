import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation('photos');

  return (
    <View style={styles.container}>
      <Text variant="detail" color="textMuted">
        {t('upload.progress', { percentage: Math.round(fraction * 100) })}
      </Text>
      <ProgressBar fraction={fraction} height={6} accessibilityLabel={t('upload.label')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
