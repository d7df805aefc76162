import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavouriteButton } from '@/components/clubs/FavouriteButton';
import { Button, BUTTON_HEIGHT } from '@/components/ui/Button';
import { NavigateIcon } from '@/components/ui/NavigateIcon';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { ClubPin, ClubSummary } from '@/lib/api/schema';
import { useHasClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import { useDirections } from '@/lib/hooks/location/useDirections';

export const FOOTER_FADE_HEIGHT = spacing.xl;

export function ClubFooter({ club }: { club: ClubSummary | ClubPin }) {
  const { colors } = useTheme();
  const { t } = useTranslation('clubDetail');
  const insets = useSafeAreaInsets();
  const openDirections = useDirections();
  const isFavourite = useHasClubRelation('favourites', club.id);
  const isClosed = 'status' in club && club.status === 'closed';
  // A closed club can still leave the favourites.
  const canToggleFavourite = 'status' in club && (club.status === 'approved' || isFavourite);

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
      <Button
        variant={isClosed ? 'secondary' : 'primary'}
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
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT,
    pointerEvents: 'none',
  },
  navigate: { flex: 1 },
});
