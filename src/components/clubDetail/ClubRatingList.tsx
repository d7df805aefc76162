import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EllipsisHorizontalIcon from 'react-native-heroicons/solid/EllipsisHorizontalIcon';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';

import { RatingCard, RatingCardsSkeleton } from '@/components/ratings/RatingCard';
import { RatingMenu } from '@/components/ratings/RatingMenu';
import { IconButton } from '@/components/ui/IconButton';
import { PagingFooter } from '@/components/ui/PagedList';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { Club, Rating } from '@/lib/api/schema';
import { useClubRatings } from '@/lib/hooks/clubs/useRatings';
import { loadNextPage } from '@/lib/hooks/usePagedQuery';

import { FOOTER_FADE_HEIGHT } from './ClubFooter';

const AnimatedList = Animated.createAnimatedComponent(FlashList<Rating>);

interface ClubRatingListProps {
  ref: Ref<FlashListRef<Rating>>;
  clubId: string;
  /** The ratings load alongside it, and show once it has arrived. */
  club: Club | undefined;
  /** The rest of the page, which scrolls with the ratings. */
  header: ReactElement;
  /** Receives the list's scroll offset. */
  scrollOffset: SharedValue<number>;
}

export function ClubRatingList({ ref, clubId, club, header, scrollOffset }: ClubRatingListProps) {
  const { t } = useTranslation('ratings');
  const ratingsQuery = useClubRatings(clubId);
  const [menuRating, setMenuRating] = useState<Rating | null>(null);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const isMissingRatings = club !== undefined && club.ratingCount > 0 && !ratingsQuery.data;

  function renderRating({ item: rating }: { item: Rating }) {
    const menuLabel =
      rating.id === club?.ownRating?.id
        ? t('menu.openOwn')
        : t('menu.open', { name: rating.author.displayName });

    return (
      <RatingCard
        rating={rating}
        style={styles.row}
        accessory={
          <IconButton
            variant="plain"
            icon={EllipsisHorizontalIcon}
            color="textMuted"
            accessibilityLabel={menuLabel}
            onPress={() => setMenuRating(rating)}
          />
        }
      />
    );
  }

  const footer = isMissingRatings ? (
    <View style={styles.row}>
      <QueryFallback isCompact query={ratingsQuery} skeleton={<RatingCardsSkeleton />} />
    </View>
  ) : (
    <PagingFooter query={ratingsQuery} />
  );

  return (
    <>
      <AnimatedList
        ref={ref}
        data={club && ratingsQuery.data}
        keyExtractor={(rating) => rating.id}
        renderItem={renderRating}
        // By default a header that grows while it loads would move the page.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onEndReached={() => loadNextPage(ratingsQuery)}
        onEndReachedThreshold={1}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      {club && menuRating && (
        <RatingMenu rating={menuRating} club={club} onClose={() => setMenuRating(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FOOTER_FADE_HEIGHT },
  row: { marginHorizontal: SCREEN_MARGIN, marginTop: 10 },
});
