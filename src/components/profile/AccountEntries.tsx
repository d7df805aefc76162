import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';

import { ClaimClubRow } from '@/components/settings/ClaimClubRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function AccountEntries() {
  const navigation = useNavigation();
  const { t } = useTranslation('settings');

  return (
    <ListGroup>
      <ClaimClubRow />
      <ListRow
        icon={Cog6ToothIcon}
        label={t('entry.label')}
        description={t('entry.description')}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListGroup>
  );
}
