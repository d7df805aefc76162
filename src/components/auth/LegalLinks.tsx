import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { useBrowser } from '@/lib/hooks/useBrowser';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const { openServerPage } = useBrowser();

  return (
    <View>
      <Text variant="detail" color="textMuted" align="center">
        {t('legal.consent')}
      </Text>
      <View style={styles.links}>
        <TextButton
          color="text"
          align="flex-end"
          label={t('legal.terms')}
          onPress={() => openServerPage('terms')}
        />
        <Text variant="detail" color="textMuted">
          {t('legal.conjunction')}
        </Text>
        <TextButton
          color="text"
          label={t('legal.privacy')}
          onPress={() => openServerPage('privacy')}
        />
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
