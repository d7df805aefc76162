import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CameraIcon from 'react-native-heroicons/solid/CameraIcon';
import StarIcon from 'react-native-heroicons/solid/StarIcon';

import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Club } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';

const CONTRIBUTIONS = {
  photo: { icon: CameraIcon, actionType: 'addPhoto' },
  rate: { icon: StarIcon, actionType: 'rate' },
} as const;

/** Asks for the first photo and the first rating. Renders nothing once the club has both. */
export function ContributionInvitation({ club }: { club: Club }) {
  const { t } = useTranslation('clubDetail');
  const canAddFirstPhoto = club.photoCount === 0;
  const canGiveFirstRating = club.ratingCount === 0 && !club.isOwnRatingRemoved;

  if (!canAddFirstPhoto && !canGiveFirstRating) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('invitation.title')} />
      <View style={styles.tiles}>
        {canAddFirstPhoto && <InvitationTile club={club} contribution="photo" />}
        {canGiveFirstRating && <InvitationTile club={club} contribution="rate" />}
      </View>
    </View>
  );
}

interface InvitationTileProps {
  club: Club;
  contribution: keyof typeof CONTRIBUTIONS;
}

function InvitationTile({ club, contribution }: InvitationTileProps) {
  const { colors } = useTheme();
  const { t } = useTranslation(['clubDetail', 'common']);
  const { performAction } = useMemberActions();
  const points = club.availablePoints?.[contribution] ?? 0;
  const { icon, actionType } = CONTRIBUTIONS[contribution];
  const label = t(`invitation.${contribution}`);

  return (
    <PressableSurface
      accessibilityLabel={label}
      onPress={() => performAction({ type: actionType, club })}
      style={[styles.tile, { backgroundColor: colors.accentBackground }]}
    >
      <View style={styles.reward}>
        <IconCircle icon={icon} size={36} color="onAccent" background="accent" />
        {points > 0 && (
          <Text variant="detailStrong" color="accentText">
            {t('common:pointsEarned', { count: points })}
          </Text>
        )}
      </View>
      <Text variant="name">{label}</Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md, borderRadius: radii.card },
  reward: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
