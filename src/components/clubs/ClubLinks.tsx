import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

/** What both a manager and a moderator can open for a club. */
export function ClubLinks({ clubId }: { clubId: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation('manager');

  return (
    <ListGroup>
      <ListRow
        icon={PencilSquareIcon}
        label={t('club.edit')}
        onPress={() => navigation.navigate('EditClub', { clubId })}
      />
      <ListRow
        icon={EyeIcon}
        label={t('club.view')}
        onPress={() => navigation.navigate('ClubDetail', { clubId })}
      />
    </ListGroup>
  );
}
