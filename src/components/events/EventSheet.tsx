import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { ClubCover } from '@/components/clubs/ClubCover';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { NavigateIcon } from '@/components/ui/NavigateIcon';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { ClubEvent, ClubSummary } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useEventReminder } from '@/lib/hooks/events/useReminders';
import { useDirections } from '@/lib/hooks/location/useDirections';
import { useNow } from '@/lib/hooks/useNow';
import { REMINDER_LEAD_HOURS } from '@/lib/reminders/planner';
import { formatAddress } from '@/lib/utils/clubText';
import { formatEventTimes, getEventPhase, LONG_DATE_FORMAT } from '@/lib/utils/eventTime';
import { joinDetails } from '@/lib/utils/text';

import { OnNowTag } from './OnNowTag';

const COVER_HEIGHT = 168;
/** In a shorter window the cover would push the buttons out of view. */
const MIN_COVER_WINDOW_HEIGHT = 760;

interface EventSheetProps {
  event: ClubEvent;
  club: ClubSummary;
  /** Adds "View club", which a screen of that club does not need. */
  isInFeed?: boolean;
  onClose: () => void;
}

export function EventSheet({ event, club, isInFeed = false, onClose }: EventSheetProps) {
  const navigation = useNavigation();
  const { t } = useTranslation(['events', 'reminders']);
  const { height: windowHeight } = useWindowDimensions();
  const nowMs = useNow();
  const openDirections = useDirections();
  const { performAction } = useMemberActions();
  const reminder = useEventReminder(event, club);
  const [offersFollow] = useState(event.kind === 'promotion' && !reminder.isFollowing);
  const reminderDescription = joinDetails(
    [
      t(`reminders:timing.${reminder.timing}`, {
        count: REMINDER_LEAD_HOURS,
      }),
      !reminder.isFollowing && t('reminders:alsoFollows', { name: club.name }),
    ],
    '\n',
  );
  const tags = (
    <View style={styles.tags}>
      <Tag variant="floating" label={t(`kinds.${event.kind}`)} />
      {getEventPhase(event, nowMs) === 'active' && <OnNowTag />}
    </View>
  );

  return (
    <Sheet title={event.title} onClose={onClose}>
      {windowHeight >= MIN_COVER_WINDOW_HEIGHT ? (
        <ThemeProvider scheme="dark">
          <View>
            <ClubCover club={club} height={COVER_HEIGHT} style={styles.cover} />
            <View style={styles.coverCorner}>{tags}</View>
          </View>
        </ThemeProvider>
      ) : (
        tags
      )}
      {event.description !== '' && <Text>{event.description}</Text>}
      <ListGroup>
        <ListRow
          icon={CalendarIcon}
          label={moment.parseZone(event.startsAt).format(LONG_DATE_FORMAT)}
          description={joinDetails([formatEventTimes(event), t('localTime', { city: club.city })])}
        />
        <ListRow icon={MapPinIcon} label={club.name} description={formatAddress(club)} />
        {reminder.isAvailable && (
          <SwitchRow
            icon={BellIcon}
            label={t('reminders:remindMe')}
            description={reminderDescription}
            isOn={reminder.isEnabled}
            onChange={reminder.setEnabled}
          />
        )}
      </ListGroup>
      <View style={styles.actions}>
        {isInFeed && (
          <Button
            variant="secondary"
            label={t('viewClub')}
            onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
            style={styles.action}
          />
        )}
        {offersFollow && (
          <Button
            variant="secondary"
            label={t(reminder.isFollowing ? 'follow.active' : 'follow.inactive')}
            onPress={() => performAction({ type: 'follow', club, isActive: !reminder.isFollowing })}
            style={styles.action}
          />
        )}
        <Button
          icon={NavigateIcon}
          label={t('navigate')}
          onPress={() => openDirections(club)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.card },
  coverCorner: { position: 'absolute', top: spacing.md, left: spacing.md },
  tags: { flexDirection: 'row', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
