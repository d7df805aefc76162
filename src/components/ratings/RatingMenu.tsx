import { useTranslation } from 'react-i18next';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useSession } from '@/contexts/SessionContext';
import type { ClubSummary, Rating, ReportTargetType } from '@/lib/api/schema';
import { useBlockUser } from '@/lib/hooks/account/useBlocks';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useDeleteRating } from '@/lib/hooks/clubs/useRatings';

interface RatingMenuProps {
  rating: Rating;
  club: ClubSummary;
  onClose: () => void;
}

export function RatingMenu(props: RatingMenuProps) {
  const isOwn = useCurrentUser()?.id === props.rating.author.id;
  return isOwn ? <AuthorMenu {...props} /> : <ReaderMenu {...props} />;
}

function AuthorMenu({ club, onClose }: RatingMenuProps) {
  const { t } = useTranslation('ratings');
  const { performAction } = useMemberActions();
  const { deleteRating } = useDeleteRating();

  return (
    <ActionSheet
      title={t('menu.ownTitle')}
      onClose={onClose}
      actions={[
        club.status === 'approved' && {
          label: t('menu.edit'),
          icon: PencilSquareIcon,
          onPress: () => performAction({ type: 'rate', club }),
        },
        {
          label: t('menu.delete'),
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => deleteRating(club),
        },
      ]}
    />
  );
}

function ReaderMenu({ rating, onClose }: RatingMenuProps) {
  const { t } = useTranslation('ratings');
  const { isSignedIn } = useSession();
  const { performAction } = useMemberActions();
  const blockUser = useBlockUser();
  const name = rating.author.displayName;

  function openReport(targetType: ReportTargetType, targetId: string) {
    performAction({ type: 'report', target: { targetType, targetId, name } });
  }

  return (
    <ActionSheet
      title={t('menu.title', { name })}
      onClose={onClose}
      actions={[
        { label: t('menu.report'), icon: FlagIcon, onPress: () => openReport('rating', rating.id) },
        {
          label: t('menu.reportUser', { name }),
          icon: UserIcon,
          onPress: () => openReport('user', rating.author.id),
        },
        isSignedIn && {
          label: t('menu.blockUser', { name }),
          icon: NoSymbolIcon,
          isDestructive: true,
          onPress: () => blockUser(rating.author),
        },
      ]}
    />
  );
}
