import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderBell } from '@/components/reminders/ReminderBell';
import { Card } from '@/components/ui/Card';
import { DetailLine } from '@/components/ui/DetailLine';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ClubEvent, ClubSummary } from '@/lib/api/schema';
import { useClubLabel } from '@/lib/hooks/clubs/useClubLabel';
import { useNow } from '@/lib/hooks/useNow';
import { formatEventTimes, getEventPhase, LONG_DATE_FORMAT } from '@/lib/utils/eventTime';
import { joinDetails } from '@/lib/utils/text';

import { DATE_TILE_WIDTH, DateTile } from './DateTile';

interface EventRowProps {
  event: ClubEvent;
  club: ClubSummary;
  /** Names the club, and leaves the month to the heading of the night. */
  isInFeed?: boolean;
  /** A control that replaces the reminder bell. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function EventRow({ event, club, isInFeed = false, accessory, onPress }: EventRowProps) {
  const { t } = useTranslation('events');
  const nowMs = useNow();
  const clubLabel = useClubLabel(club);
  const start = moment.parseZone(event.startsAt);
  const isActive = getEventPhase(event, nowMs) === 'active';
  const details = [
    event.kind === 'promotion' && t('kinds.promotion'),
    isInFeed ? clubLabel : !start.isSame(nowMs, 'month') && start.format('D MMM'),
    formatEventTimes(event),
  ];
  const spokenDate = isActive ? t('onNow') : start.format(LONG_DATE_FORMAT);

  return (
    <Card style={styles.card}>
      <PressableSurface
        shape="row"
        accessibilityLabel={joinDetails([event.title, spokenDate, ...details], ', ')}
        onPress={onPress}
        style={[styles.row, styles.fill]}
      >
        <DateTile timestamp={event.startsAt} />
        <View style={styles.lines}>
          <Text variant="name" numberOfLines={2}>
            {event.title}
          </Text>
          <DetailLine>
            {isActive && (
              <Text variant="detailStrong" color="success">
                {t('onNow')}
              </Text>
            )}
            {details}
          </DetailLine>
        </View>
      </PressableSurface>
      {accessory ?? <ReminderBell event={event} club={club} />}
    </Card>
  );
}

export function EventRowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} style={styles.skeletonCard}>
      <SummaryRowsSkeleton isStandalone pictureSize={DATE_TILE_WIDTH} pictureRadius={radii.md} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
  fill: { flex: 1 },
  lines: { flex: 1, gap: spacing.xxs },
  skeletonCard: { padding: spacing.md, marginBottom: spacing.sm },
});
