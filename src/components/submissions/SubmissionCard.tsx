import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClubHeading } from '@/components/clubs/ClubHeading';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { ClubStatus, ClubSummary } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

import { SubmissionStatusTag } from './SubmissionStatusTag';

interface SubmissionCardProps {
  club: ClubSummary;
  submission: { status: ClubStatus; createdAt: string; rejectionReason?: string };
  children?: ReactNode;
}

export function SubmissionCard({ club, submission, children }: SubmissionCardProps) {
  const navigation = useNavigation();
  const { t } = useTranslation('claims');
  const nowMs = useNow();

  return (
    <Card style={styles.card}>
      <ClubHeading
        club={club}
        onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      />
      <View style={styles.status}>
        <SubmissionStatusTag status={submission.status} />
        <Text variant="detail" color="textMuted">
          {t('submissions.sentAt', { time: formatTimeAgo(submission.createdAt, nowMs) })}
        </Text>
      </View>
      {children}
      {submission.rejectionReason !== undefined && (
        <>
          <Divider />
          <Field label={t('submissions.reason')}>
            <Text>{submission.rejectionReason}</Text>
          </Field>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
