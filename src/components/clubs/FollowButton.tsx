import { useTranslation } from 'react-i18next';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import { Chip } from '@/components/ui/Chip';
import type { ClubSummary } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useHasClubRelation } from '@/lib/hooks/clubs/useClubRelation';

export function FollowButton({ club }: { club: ClubSummary }) {
  const { t } = useTranslation('events');
  const { performAction } = useMemberActions();
  const isFollowing = useHasClubRelation('follows', club.id);
  const label = t(isFollowing ? 'follow.active' : 'follow.inactive');

  return (
    <Chip
      role="button"
      icon={isFollowing ? CheckIcon : PlusIcon}
      label={label}
      accessibilityLabel={`${label} ${club.name}`}
      isSelected={isFollowing}
      onPress={() => performAction({ type: 'follow', club, isActive: !isFollowing })}
    />
  );
}
