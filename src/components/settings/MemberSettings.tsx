import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import InboxStackIcon from 'react-native-heroicons/outline/InboxStackIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import UserCircleIcon from 'react-native-heroicons/outline/UserCircleIcon';

import { RoleEntries } from '@/components/profile/RoleEntries';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import { useCurrentUserQuery } from '@/lib/hooks/account/useCurrentUser';

import { ClaimClubRow } from './ClaimClubRow';
import { ExportDataRow } from './ExportDataRow';
import { NightsOutSettings } from './NightsOutSettings';

const SKELETON_HEIGHT = 216;

export function MemberSettings() {
  const navigation = useNavigation();
  const { t } = useTranslation(['settings', 'profile']);
  const query = useCurrentUserQuery();
  const user = query.data;

  if (!user) {
    return (
      <QueryFallback
        isCompact
        query={query}
        skeleton={<Skeleton height={SKELETON_HEIGHT} radius={radii.card} />}
      />
    );
  }
  return (
    <>
      <NightsOutSettings />
      <ListGroup title={t('groups.account')} footnote={t('signedInAs', { email: user.email })}>
        <ListRow
          icon={UserCircleIcon}
          label={t('profile:edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={LockClosedIcon}
          label={t(user.hasPassword ? 'changePassword' : 'setPassword')}
          onPress={() =>
            navigation.navigate('SetPassword', { purpose: 'change', email: user.email })
          }
        />
        <ListRow
          icon={NoSymbolIcon}
          label={t('blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ExportDataRow />
      </ListGroup>
      <ListGroup title={t('groups.clubs')}>
        <ClaimClubRow />
        <ListRow
          icon={InboxStackIcon}
          label={t('submissions')}
          description={t('submissionsDescription')}
          onPress={() => navigation.navigate('Submissions')}
        />
      </ListGroup>
      <RoleEntries user={user} title={t('groups.roles')} />
    </>
  );
}
