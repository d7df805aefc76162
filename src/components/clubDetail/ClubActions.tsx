import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import SolidBellIcon from 'react-native-heroicons/solid/BellIcon';
import SolidStarIcon from 'react-native-heroicons/solid/StarIcon';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import type { IconComponent } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { CellLabel } from '@/components/ui/Text';
import { IS_MATERIAL } from '@/constants/platform';
import { radii } from '@/constants/theme';
import type { ClubSummary } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useHasClubRelation } from '@/lib/hooks/clubs/useClubRelation';

const CIRCLE_SIZE = 50;

interface ClubActionsProps {
  club: ClubSummary;
  hasOwnRating: boolean;
}

export function ClubActions({ club, hasOwnRating }: ClubActionsProps) {
  const { t } = useTranslation('clubDetail');
  const { performAction } = useMemberActions();
  const isFollowing = useHasClubRelation('follows', club.id);

  return (
    <View style={styles.row}>
      <ActionButton
        label={t(isFollowing ? 'actions.following' : 'actions.follow')}
        icon={isFollowing ? SolidBellIcon : BellIcon}
        isActive={isFollowing}
        onPress={() => performAction({ type: 'follow', club, isActive: !isFollowing })}
      />
      <ActionButton
        label={t(hasOwnRating ? 'actions.editRating' : 'actions.rate')}
        icon={hasOwnRating ? SolidStarIcon : StarIcon}
        isActive={hasOwnRating}
        onPress={() => performAction({ type: 'rate', club })}
      />
      <ActionButton
        label={t('actions.addPhoto')}
        icon={CameraIcon}
        onPress={() => performAction({ type: 'addPhoto', club })}
      />
      <ActionButton
        label={t('actions.recommend')}
        icon={IS_MATERIAL ? ShareIcon : ArrowUpTrayIcon}
        onPress={() => performAction({ type: 'recommend', club })}
      />
    </View>
  );
}

interface ActionButtonProps {
  label: string;
  icon: IconComponent;
  isActive?: boolean;
  onPress: () => void;
}

function ActionButton({ label, icon, isActive = false, onPress }: ActionButtonProps) {
  const isSmallPhone = useIsSmallPhone();

  return (
    <PressableSurface
      shape="chip"
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.button}
    >
      <IconCircle icon={icon} size={CIRCLE_SIZE} color={isActive ? 'accentText' : 'text'} />
      <CellLabel variant={isSmallPhone ? 'tab' : 'captionStrong'}>{label}</CellLabel>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', gap: 6, borderRadius: radii.sm },
});
