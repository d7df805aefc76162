import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { ListRow } from '@/components/ui/ListRow';

export function ClaimClubRow() {
  const navigation = useNavigation();
  const { t } = useTranslation('settings');

  return (
    <ListRow
      icon={KeyIcon}
      label={t('claimClub')}
      description={t('claimClubDescription')}
      onPress={() => navigation.navigate('FindClubToClaim')}
    />
  );
}
