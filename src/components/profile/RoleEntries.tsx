import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import { CountBadge } from '@/components/ui/CountBadge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { User } from '@/lib/api/schema';
import { useModerationCounts } from '@/lib/hooks/moderation/useModerationCounts';
import { joinDetails } from '@/lib/utils/text';

/** Renders nothing for a member who neither manages a club nor moderates. */
export function RoleEntries({ user, title }: { user: User; title?: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation('profile');
  const { data: counts } = useModerationCounts();
  const openCount = counts ? counts.clubs + counts.claims + counts.reports : 0;
  const isManager = user.managedClubIds.length > 0;
  const isModerator = user.role === 'moderator';

  if (!isManager && !isModerator) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {isManager && (
        <ListRow
          icon={BuildingStorefrontIcon}
          label={t('roles.manager')}
          value={t('clubCount', { count: user.managedClubIds.length })}
          onPress={() => navigation.navigate('ManagerConsole')}
        />
      )}
      {isModerator && (
        <ListRow
          icon={ShieldCheckIcon}
          label={t('roles.moderator')}
          accessibilityLabel={joinDetails(
            [t('roles.moderator'), counts && t('roles.openCount', { count: openCount })],
            ', ',
          )}
          trailing={openCount > 0 ? <CountBadge count={openCount} /> : undefined}
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
    </ListGroup>
  );
}
