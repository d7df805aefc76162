import { useTranslation } from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAllReminders } from '@/lib/hooks/events/useReminders';
import { REMINDER_LEAD_HOURS } from '@/lib/reminders/planner';

/** For members only. */
export function RemindersSettingRow() {
  const { t } = useTranslation('reminders');
  const { areAllEnabled, setAllEnabled } = useAllReminders();

  return (
    <SwitchRow
      icon={BellIcon}
      label={t('setting.label')}
      description={t('setting.description', { count: REMINDER_LEAD_HOURS })}
      isOn={areAllEnabled}
      onChange={setAllEnabled}
    />
  );
}
