import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TicketIcon from 'react-native-heroicons/solid/TicketIcon';

import { DetailLine } from '@/components/ui/DetailLine';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { ClubEvent, ClubSummary } from '@/lib/api/schema';
import { useClubLabel } from '@/lib/hooks/clubs/useClubLabel';
import { useNow } from '@/lib/hooks/useNow';
import {
  formatEventEnd,
  formatEventTimes,
  getEventPhase,
  SHORT_DATE_FORMAT,
} from '@/lib/utils/eventTime';
import { joinDetails } from '@/lib/utils/text';

import { DATE_TILE_WIDTH } from './DateTile';

/** 50%, as the last two digits of a hexadecimal colour. */
const BORDER_ALPHA = '80';

interface PromotionCardProps {
  event: ClubEvent;
  club: ClubSummary;
  /** Names the club, and leaves the date to the heading of the night. */
  isInFeed?: boolean;
  onPress: () => void;
}

export function PromotionCard({ event, club, isInFeed = false, onPress }: PromotionCardProps) {
  const { colors } = useTheme();
  const { t } = useTranslation('events');
  const nowMs = useNow();
  const clubLabel = useClubLabel(club);
  const isActive = getEventPhase(event, nowMs) === 'active';
  const prefix = isActive
    ? t('kinds.promotion')
    : moment.parseZone(event.startsAt).format(SHORT_DATE_FORMAT);
  const details = [
    isInFeed ? clubLabel : prefix,
    isActive ? formatEventEnd(event, nowMs) : formatEventTimes(event),
  ];

  return (
    <PressableSurface
      accessibilityLabel={joinDetails([event.title, ...details], ', ')}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.accentBackground, borderColor: colors.accentText + BORDER_ALPHA },
      ]}
    >
      <View style={styles.icon}>
        <Icon icon={TicketIcon} size={26} color="accentText" />
      </View>
      <View style={styles.lines}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {event.title}
        </Text>
        <DetailLine>{details}</DetailLine>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  icon: { width: DATE_TILE_WIDTH, alignItems: 'center' },
  lines: { flex: 1, gap: spacing.xxs },
});
