import { useTranslation } from 'react-i18next';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { useReaderActions } from '@/components/reports/useReaderActions';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { ClubSummary, Rating } from '@/lib/api/schema';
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
  const actions = useReaderActions('rating', rating);

  return (
    <ActionSheet
      title={t('menu.title', { name: rating.author.displayName })}
      actions={actions}
      onClose={onClose}
    />
  );
}
