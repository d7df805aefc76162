import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import { ClubCardsSkeleton } from '@/components/clubs/ClubCardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { RadioChips } from '@/components/ui/RadioChips';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useModerationCounts } from '@/lib/hooks/moderation/useModerationCounts';
import {
  useOpenClaims,
  usePendingClubs,
  useReportedItems,
} from '@/lib/hooks/moderation/useModerationQueue';
import { formatNumber, joinDetails } from '@/lib/utils/text';

import { OpenClaimCard } from './OpenClaimCard';
import { PendingClubCard } from './PendingClubCard';
import { QueueList, type QueueStates } from './QueueList';
import { ReportedItemCard } from './ReportedItemCard';

const QUEUE_NAMES = ['clubs', 'claims', 'reports'] as const;
const QUEUE_COMPONENTS = { clubs: ClubQueue, claims: ClaimQueue, reports: ReportQueue };

export function Queues() {
  const { t } = useTranslation('moderation');
  const { data: counts } = useModerationCounts();
  // The row that opens this screen has loaded the counts.
  const [queueName, setQueueName] = useState(
    QUEUE_NAMES.find((name) => counts && counts[name] > 0) ?? 'clubs',
  );
  const Queue = QUEUE_COMPONENTS[queueName];

  return (
    <>
      <View style={styles.chips}>
        <RadioChips
          options={QUEUE_NAMES}
          value={queueName}
          accessibilityLabel={t('title')}
          getLabel={(name) =>
            joinDetails([t(`queues.${name}`), counts && formatNumber(counts[name])])
          }
          onChange={setQueueName}
        />
      </View>
      <Queue
        skeleton={<QueueSkeleton />}
        emptyState={
          <EmptyState icon={CheckIcon} title={t('empty.title')} message={t(`empty.${queueName}`)} />
        }
      />
    </>
  );
}

export function QueueSkeleton() {
  return <ClubCardsSkeleton bodyHeight={160} />;
}

function ClubQueue(props: QueueStates) {
  const query = usePendingClubs();
  return <QueueList query={query} ItemCard={PendingClubCard} {...props} />;
}

function ClaimQueue(props: QueueStates) {
  const query = useOpenClaims();
  return <QueueList query={query} ItemCard={OpenClaimCard} {...props} />;
}

function ReportQueue(props: QueueStates) {
  const query = useReportedItems();
  return <QueueList query={query} ItemCard={ReportedItemCard} {...props} />;
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
