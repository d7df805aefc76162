import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavouriteButton } from '@/components/clubs/FavouriteButton';
import { FooterFade } from '@/components/layout/FooterFade';
import { Button, BUTTON_HEIGHT } from '@/components/ui/Button';
import { NavigateIcon } from '@/components/ui/NavigateIcon';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import type { ClubPin, ClubSummary } from '@/lib/api/schema';
import { useHasClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import { useDirections } from '@/lib/hooks/location/useDirections';

export const FOOTER_FADE_HEIGHT = spacing.xl;

export function ClubFooter({ club }: { club: ClubSummary | ClubPin }) {
  const { t } = useTranslation('clubDetail');
  const insets = useSafeAreaInsets();
  const openDirections = useDirections();
  const isFavourite = useHasClubRelation('favourites', club.id);
  const isUnlisted = 'status' in club && (club.status === 'closed' || club.status === 'rejected');
  // A closed club can still leave the favourites.
  const canToggleFavourite = 'status' in club && (club.status === 'approved' || isFavourite);

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <FooterFade height={FOOTER_FADE_HEIGHT} />
      <Button
        variant={isUnlisted ? 'secondary' : 'primary'}
        icon={NavigateIcon}
        label={t('actions.navigate')}
        onPress={() => openDirections(club)}
        style={styles.navigate}
      />
      {canToggleFavourite && <FavouriteButton club={club} size={BUTTON_HEIGHT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  navigate: { flex: 1 },
});
