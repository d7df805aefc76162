import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';

import { ClubCover } from '@/components/clubs/ClubCover';
import { useIsTextLarge } from '@/components/layout/useIsTextLarge';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import type { ClubSummary } from '@/lib/api/schema';
import { useRelatedClubs } from '@/lib/hooks/clubs/useClubRelation';
import { joinDetails } from '@/lib/utils/text';

import { InvitationCard } from './InvitationCard';

const COVER_WIDTH = 136;
const LARGE_TEXT_COVER_WIDTH = 210;
const COVER_HEIGHT = 104;
const MAX_CLUB_COUNT = 10;

export function FavouritesSection({ favouriteCount }: { favouriteCount: number }) {
  const navigation = useNavigation();
  const { t } = useTranslation('profile');

  return (
    <View>
      <SectionHeader
        title={t('favourites.title')}
        detail={favouriteCount > 0 ? t('seeAll', { count: favouriteCount }) : undefined}
        onPress={() => navigation.navigate('RelatedClubs', { relation: 'favourites' })}
      />
      {favouriteCount > 0 ? (
        <FavouriteTiles />
      ) : (
        <InvitationCard
          icon={HeartIcon}
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
        />
      )}
    </View>
  );
}

function FavouriteTiles() {
  const query = useRelatedClubs('favourites');

  if (!query.data) {
    return <QueryFallback isCompact query={query} skeleton={<FavouriteTilesSkeleton />} />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.fullWidth}
      contentContainerStyle={styles.tiles}
    >
      {query.data.slice(0, MAX_CLUB_COUNT).map((club) => (
        <FavouriteTile key={club.id} club={club} />
      ))}
    </ScrollView>
  );
}

function FavouriteTile({ club }: { club: ClubSummary }) {
  const navigation = useNavigation();
  const { t } = useTranslation('clubs');
  const width = useIsTextLarge() ? LARGE_TEXT_COVER_WIDTH : COVER_WIDTH;
  const isClosed = club.status === 'closed';
  const detail = isClosed ? t('status.closed') : club.city;

  return (
    <PressableSurface
      accessibilityLabel={joinDetails([club.name, detail], ', ')}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      style={{ width }}
    >
      <ClubCover club={club} height={COVER_HEIGHT} style={styles.cover} />
      <Text variant="name" numberOfLines={1}>
        {club.name}
      </Text>
      <Text variant="detail" color={isClosed ? 'danger' : 'textMuted'} numberOfLines={1}>
        {detail}
      </Text>
    </PressableSurface>
  );
}

export function FavouriteTilesSkeleton() {
  return (
    <View style={[styles.fullWidth, styles.tiles, styles.clipped]}>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} style={styles.skeletonTile}>
          <Skeleton height={COVER_HEIGHT} radius={radii.lg} />
          <Skeleton width="70%" height={16} />
          <Skeleton width="40%" height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
  clipped: { overflow: 'hidden' },
  tiles: { flexDirection: 'row', gap: 10, paddingHorizontal: SCREEN_MARGIN },
  skeletonTile: { width: COVER_WIDTH, gap: spacing.sm },
  cover: { marginBottom: 6, borderRadius: radii.lg },
});
