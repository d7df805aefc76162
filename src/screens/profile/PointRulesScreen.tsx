import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EarningRules } from '@/components/points/EarningRules';
import { LevelList } from '@/components/points/LevelList';
import { ProfileGlow } from '@/components/profile/ProfileGlow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function PointRulesScreen() {
  const { t } = useTranslation('profile');

  return (
    <Screen header={{ title: t('rules.title') }} backdrop={<ProfileGlow />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <EarningRules
          title={t('rules.earning')}
          footer={
            <Text variant="detail" color="textMuted">
              {t('rules.footnote')}
            </Text>
          }
        />
        <LevelList />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
