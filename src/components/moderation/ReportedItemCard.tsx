import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ReportedItem } from '@/lib/api/schema';
import { useDismissReport, useUpholdReport } from '@/lib/hooks/moderation/useModerationQueue';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';
import { useNow } from '@/lib/hooks/useNow';
import { joinDetails } from '@/lib/utils/text';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

import { DecisionCard } from './DecisionCard';
import { ReportedContent } from './ReportedContent';

export function ReportedItemCard({ item }: { item: ReportedItem }) {
  const { id, targetType } = item;
  const { t } = useTranslation('moderation');
  const confirmWrite = useConfirmWrite();
  const nowMs = useNow();
  const { mutate: upholdReport, isPending: isUpholding } = useUpholdReport();
  const { mutate: dismissReport, isPending: isDismissing } = useDismissReport();
  const canBeHidden = targetType === 'rating' || targetType === 'photo';
  // Upholding the reports of a club only closes them.
  const isDestructive = targetType !== 'club';
  const title = t(`reports.${targetType}.title`);
  const upholdLabel = t(`reports.${targetType}.uphold`);
  const dismissal =
    canBeHidden && item.hidden
      ? { label: t(`reports.${targetType}.restore`), message: t(`reports.${targetType}.restored`) }
      : { label: t(`reports.${targetType}.dismiss`), message: t('reports.dismissed') };

  async function confirmUpholding() {
    const isConfirmed =
      !isDestructive ||
      (await confirmWrite({
        title: t(`reports.${targetType}.confirmTitle`),
        message: t(`reports.${targetType}.confirmMessage`),
        confirmLabel: upholdLabel,
      }));
    if (isConfirmed) {
      upholdReport({ id, successMessage: t(`reports.${targetType}.upheld`) });
    }
  }

  return (
    <DecisionCard
      accessibilityLabel={joinDetails([title, item.user?.displayName, item.club?.name], ', ')}
      choices={[
        {
          label: upholdLabel,
          variant: isDestructive ? 'destructive' : 'secondary',
          isLoading: isUpholding,
          onPress: confirmUpholding,
        },
        {
          label: dismissal.label,
          variant: 'secondary',
          isLoading: isDismissing,
          onPress: () => dismissReport({ id, successMessage: dismissal.message }),
        },
      ]}
    >
      <View style={[styles.row, styles.header]}>
        <View style={styles.fill}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="detail" color="textMuted">
            {joinDetails([
              t('reports.count', { count: item.reportCount }),
              formatTimeAgo(item.firstReportedAt, nowMs),
            ])}
          </Text>
        </View>
        {canBeHidden && <VisibilityTag isHidden={item.hidden} />}
      </View>
      <ReportedContent item={item} />
      <View style={styles.reasons}>
        {item.reasons.map(({ reason, reportCount }) => (
          <View key={reason} style={styles.row}>
            <Text variant="detailStrong" color="warning" style={styles.reasonCount}>
              {t('reports.reasonCount', { count: reportCount })}
            </Text>
            <Text variant="detail" style={styles.fill}>
              {reason}
            </Text>
          </View>
        ))}
      </View>
    </DecisionCard>
  );
}

function VisibilityTag({ isHidden }: { isHidden: boolean }) {
  const { t } = useTranslation('moderation');

  return isHidden ? (
    <Tag icon={EyeSlashIcon} color="warning" label={t('reports.hidden')} />
  ) : (
    <Tag icon={EyeIcon} color="textMuted" label={t('reports.visible')} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  header: { alignItems: 'center' },
  fill: { flex: 1 },
  reasons: { gap: spacing.xs },
  reasonCount: { fontVariant: ['tabular-nums'] },
});
