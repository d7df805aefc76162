import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';

import type { SheetAction } from '@/components/ui/ActionSheet';
import type { ClubSummary } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { isPublicClub } from '@/lib/utils/clubFacts';

/** Returns the entries of the club's menu that its status and the user's permissions allow. */
export function useClubMenuActions(club: ClubSummary | undefined): SheetAction[] {
  const navigation = useNavigation();
  const { t } = useTranslation(['clubDetail', 'claims']);
  const user = useCurrentUser();
  const { performAction } = useMemberActions();

  if (!club) {
    return [];
  }
  const isManager = user?.managedClubIds.includes(club.id) ?? false;
  const isFollower = user?.followedClubIds.includes(club.id) ?? false;
  const hasOpenClaim = user?.openClaimClubIds?.includes(club.id) ?? false;
  const canClaim = club.status === 'approved' && !isManager;
  // A closed club has no Follow button.
  const canUnfollow = club.status === 'closed' && isFollower;
  const reportTarget = { targetType: 'club', targetId: club.id, name: club.name } as const;

  return [
    isManager && {
      label: t('menu.manage'),
      icon: BuildingStorefrontIcon,
      onPress: () => navigation.navigate('ManagedClub', { clubId: club.id }),
    },
    user?.role === 'moderator' && {
      label: t('menu.moderate'),
      icon: ShieldCheckIcon,
      onPress: () => navigation.navigate('ModerateClub', { clubId: club.id }),
    },
    canClaim && {
      label: t(hasOpenClaim ? 'claims:open' : 'menu.claim'),
      icon: hasOpenClaim ? ClockIcon : KeyIcon,
      onPress: () => performAction({ type: 'claim', club }),
    },
    canUnfollow && {
      label: t('menu.unfollow'),
      icon: BellSlashIcon,
      onPress: () => performAction({ type: 'follow', club, isActive: false }),
    },
    isPublicClub(club) && {
      label: t('menu.report'),
      icon: FlagIcon,
      onPress: () => performAction({ type: 'report', target: reportTarget }),
    },
  ].filter((action) => action !== false);
}
