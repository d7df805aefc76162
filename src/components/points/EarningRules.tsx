import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SummaryRow, SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import { usePointRules } from '@/lib/hooks/account/usePointRules';

import { ActionIcon } from './ActionIcon';
import { PointAmount } from './PointAmount';

interface EarningRulesProps {
  title: string;
  footer?: ReactNode;
}

/** A section on what each action earns, as the server states it. */
export function EarningRules({ title, footer }: EarningRulesProps) {
  const { t } = useTranslation('profile');
  const query = usePointRules();

  return (
    <View>
      <SectionHeader title={title} />
      <Card style={styles.card}>
        {query.data ? (
          query.data.actions.map(({ action, points, dailyLimit }) => (
            <SummaryRow
              key={action}
              picture={<ActionIcon action={action} />}
              title={t(`rules.actions.${action}`)}
              detail={
                dailyLimit === undefined
                  ? t('rules.oncePerClub')
                  : t('rules.dailyLimit', { count: dailyLimit })
              }
              trailing={<PointAmount points={points} />}
            />
          ))
        ) : (
          <QueryFallback isCompact query={query} skeleton={<SummaryRowsSkeleton rowCount={4} />} />
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  footer: { paddingVertical: spacing.sm },
});
