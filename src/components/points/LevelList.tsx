import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import SparklesIcon from 'react-native-heroicons/solid/SparklesIcon';
import TrophyIcon from 'react-native-heroicons/solid/TrophyIcon';

import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/theme';
import type { LevelRule } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { usePointRules } from '@/lib/hooks/account/usePointRules';

export const LEVEL_ICONS = { newcomer: SparklesIcon, clubber: BoltIcon, club_expert: TrophyIcon };

/** Renders nothing until the rules have loaded. `EarningRules` shows their loading and error states. */
export function LevelList() {
  const { t } = useTranslation('profile');
  const levelRules = usePointRules().data?.levels;

  if (!levelRules) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('rules.levels')} />
      <Card style={styles.card}>
        {levelRules.map((rule, index) => (
          <LevelRow key={rule.level} rule={rule} nextRule={levelRules[index + 1]} />
        ))}
      </Card>
    </View>
  );
}

function LevelRow({ rule, nextRule }: { rule: LevelRule; nextRule: LevelRule | undefined }) {
  const { t } = useTranslation(['profile', 'common']);
  const isCurrent = useCurrentUser()?.level === rule.level;
  const range = nextRule
    ? t('rules.levelRange', { min: rule.minPoints, max: nextRule.minPoints - 1 })
    : t('rules.topLevelRange', { min: rule.minPoints });

  return (
    <SummaryRow
      picture={
        <IconCircle
          icon={LEVEL_ICONS[rule.level]}
          color={isCurrent ? 'onAccent' : 'text'}
          background={isCurrent ? 'accent' : 'controlBackground'}
        />
      }
      title={t(`common:levels.${rule.level}`)}
      detail={range}
      trailing={isCurrent && <Tag label={t('rules.currentLevel')} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
