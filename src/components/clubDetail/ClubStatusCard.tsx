import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import XCircleIcon from 'react-native-heroicons/outline/XCircleIcon';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/Field';
import { IconCircle } from '@/components/ui/IconCircle';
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
      <View style={styles.row}>
        <IconCircle {...STATUS_ICONS[status]} />
        <View style={styles.text}>
          <Text variant="name">{t(`status.${status}.title`)}</Text>
          <Text variant="detail" color="textMuted">
            {t(`status.${status}.message`)}
          </Text>
        </View>
      </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
