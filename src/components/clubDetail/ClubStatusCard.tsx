import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/Field';
import { IconCircle } from '@/components/ui/IconCircle';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const STATUS_ICONS = {
  pending: { icon: ClockIcon, color: 'warning' },
  rejected: { icon: XCircleIcon, color: 'danger' },
  closed: { icon: LockClosedIcon, color: 'danger' },
} as const;

interface ClubStatusCardProps {
  status: keyof typeof STATUS_ICONS;
  rejectionReason?: string;
}

/** Explains why a club takes no ratings, photos or follows. */
export function ClubStatusCard({ status, rejectionReason }: ClubStatusCardProps) {
  const { t } = useTranslation('clubDetail');

  return (
    <Card style={styles.card}>
      <SummaryRow
        isStandalone
        picture={<IconCircle {...STATUS_ICONS[status]} />}
        title={t(`status.${status}.title`)}
        titleVariant="name"
        detail={t(`status.${status}.message`)}
      />
      {rejectionReason !== undefined && (
        <>
          <Divider />
          <Field label={t('status.reason')}>
            <Text>{rejectionReason}</Text>
          </Field>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
