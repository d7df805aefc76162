import { useTranslation } from 'react-i18next';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import SolidHeartIcon from 'react-native-heroicons/solid/HeartIcon';

import { IconButton } from '@/components/ui/IconButton';
import type { ClubSummary } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useHasClubRelation } from '@/lib/hooks/clubs/useClubRelation';

interface FavouriteButtonProps {
  club: ClubSummary;
  /** `floating` lies over a photo. */
  variant?: 'filled' | 'floating';
  size?: number;
}

export function FavouriteButton({ club, variant, size }: FavouriteButtonProps) {
  const { t } = useTranslation('events');
  const { performAction } = useMemberActions();
  const isFavourite = useHasClubRelation('favourites', club.id);

  return (
    <IconButton
      variant={variant}
      size={size}
      icon={isFavourite ? SolidHeartIcon : HeartIcon}
      color={isFavourite ? 'favourite' : 'text'}
      accessibilityLabel={t(isFavourite ? 'favourite.remove' : 'favourite.add')}
      onPress={() => performAction({ type: 'favourite', club, isActive: !isFavourite })}
    />
  );
}
