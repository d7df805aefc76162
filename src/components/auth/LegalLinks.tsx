import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { useOpenPage } from '@/lib/hooks/useOpenPage';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const openPage = useOpenPage();

  return (
    <View>
      <Text variant="detail" color="textMuted" align="center">
        {t('legal.consent')}
      </Text>
      <View style={styles.links}>
        <TextButton color="text" label={t('legal.terms')} onPress={() => openPage('terms')} />
        <Text variant="detail" color="textMuted">
          {t('legal.conjunction')}
        </Text>
        <TextButton color="text" label={t('legal.privacy')} onPress={() => openPage('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    // The touch targets are higher than their text, which continues the line above.
    marginTop: -spacing.md,
  },
});
