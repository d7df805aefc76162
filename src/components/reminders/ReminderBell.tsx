import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import BellAlertIcon from 'react-native-heroicons/solid/BellAlertIcon';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { MIN_TOUCH_TARGET, radii } from '@/constants/theme';
import type { ClubEvent, ClubSummary } from '@/lib/api/schema';
import { useEventReminder } from '@/lib/hooks/events/useReminders';

interface ReminderBellProps {
  event: ClubEvent;
  club: ClubSummary;
}

/** Renders nothing for a promotion, or for a party that has started. */
export function ReminderBell({ event, club }: ReminderBellProps) {
  const { t } = useTranslation('reminders');
  const { isAvailable, isEnabled, setEnabled } = useEventReminder(event, club);

  if (!isAvailable) {
    return null;
  }
  return (
    <PressableSurface
      shape="circle"
      haptic="selection"
      role="switch"
      aria-checked={isEnabled}
      accessibilityLabel={t('remindMeOf', { title: event.title })}
      onPress={() => setEnabled(!isEnabled)}
      style={styles.bell}
    >
      <Icon
        icon={isEnabled ? BellAlertIcon : BellIcon}
        color={isEnabled ? 'accentText' : 'textMuted'}
      />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  bell: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
