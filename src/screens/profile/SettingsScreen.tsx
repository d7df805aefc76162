import { useTranslation } from 'react-i18next';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { GuestSettings } from '@/components/settings/GuestSettings';
import { MemberSettings } from '@/components/settings/MemberSettings';
import { SessionSettings } from '@/components/settings/SessionSettings';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/contexts/SessionContext';
import type { ScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { isSignedIn } = useSession();

  return (
    <Screen header={{ title: t('title') }}>
      <ScrollContent>
        <DisplaySettings />
        {isSignedIn ? <MemberSettings /> : <GuestSettings />}
        <ListGroup title={t('common:appName')}>
          <ListRow
            icon={InformationCircleIcon}
            label={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        {isSignedIn && <SessionSettings />}
      </ScrollContent>
    </Screen>
  );
}
