import { useTranslation } from 'react-i18next';
import UserCircleIcon from 'react-native-heroicons/outline/UserCircleIcon';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';

export function GuestSettings() {
  const { t } = useTranslation(['settings', 'common']);
  const { openSignIn } = useMemberActions();

  return (
    <ListGroup title={t('groups.account')}>
      <ListRow
        icon={UserCircleIcon}
        label={t('common:actions.signIn')}
        description={t('signInDescription')}
        onPress={() => openSignIn()}
      />
    </ListGroup>
  );
}
