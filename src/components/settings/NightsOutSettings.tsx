import { useTranslation } from 'react-i18next';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { RemindersSettingRow } from '@/components/reminders/RemindersSettingRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useBackgroundLocationToggle } from '@/lib/hooks/location/useBackgroundLocationToggle';

export function NightsOutSettings() {
  const { t } = useTranslation('settings');
  const { isAvailable, isEnabled, isChanging, setEnabled } = useBackgroundLocationToggle();

  return (
    <ListGroup title={t('groups.nightsOut')}>
      <RemindersSettingRow />
      {isAvailable && (
        <SwitchRow
          icon={MapPinIcon}
          label={t('backgroundLocation.label')}
          description={t('backgroundLocation.description')}
          isOn={isEnabled}
          isDisabled={isChanging}
          onChange={setEnabled}
        />
      )}
    </ListGroup>
  );
}
