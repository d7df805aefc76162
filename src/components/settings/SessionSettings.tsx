import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ArrowRightOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightOnRectangleIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useSignOut } from '@/lib/hooks/account/useSignOut';

export function SessionSettings() {
  const navigation = useNavigation();
  const { t } = useTranslation('settings');
  const { signOut, isSigningOut } = useSignOut();

  return (
    <ListGroup>
      <ListRow
        icon={ArrowRightOnRectangleIcon}
        label={t('signOut')}
        trailing={isSigningOut ? <Spinner /> : null}
        onPress={isSigningOut ? undefined : signOut}
      />
      <ListRow
        isDestructive
        icon={TrashIcon}
        label={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
