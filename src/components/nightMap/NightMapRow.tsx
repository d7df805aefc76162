import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { NightMapClub } from '@/lib/api/schema';
import { useHasClubRelation } from '@/lib/hooks/clubs/useClubRelation';
import { joinDetails } from '@/lib/utils/text';

/** A club with the reason that it is on the night map: the user's heart, stars or both. */
export function NightMapRow({ club }: { club: NightMapClub }) {
  const navigation = useNavigation();
  const { t } = useTranslation(['profile', 'common']);
  const isFavourite = useHasClubRelation('favourites', club.id);
  const spokenParts = [
    club.name,
    isFavourite && t('nightMap.favourite'),
    club.ownStars !== undefined && t('common:stars', { count: club.ownStars }),
  ];

  return (
    <PressableSurface
      shape="row"
      accessibilityLabel={joinDetails(spokenParts, ', ')}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id, pin: club })}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="name" numberOfLines={2} style={styles.name}>
          {club.name}
        </Text>
        {isFavourite && <Icon icon={HeartIcon} size={16} color="favourite" />}
      </View>
      {club.ownStars === undefined ? (
        <Text variant="detail" color="textMuted">
          {t('nightMap.unrated')}
        </Text>
      ) : (
        <Stars value={club.ownStars} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  heading: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
