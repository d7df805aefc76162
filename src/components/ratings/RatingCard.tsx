import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import MusicalNoteIcon from 'react-native-heroicons/solid/MusicalNoteIcon';

import { ClubCover } from '@/components/clubs/ClubCover';
import { UserRow, UserRowSkeleton } from '@/components/profile/UserRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stars } from '@/components/ui/Stars';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ClubSummary, DressCode, Rating } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { formatGenres } from '@/lib/utils/clubText';
import { joinDetails } from '@/lib/utils/text';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

const COVER_SIZE = 40;

interface RatingCardProps {
  rating: Rating;
  /** Heads the card with a link to this club instead of the author, for a list of one's own. */
  club?: ClubSummary;
  /** A control opposite the heading, such as a plain `IconButton`. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function RatingCard({ rating, club, accessory, style }: RatingCardProps) {
  const { t } = useTranslation(['ratings', 'common']);
  const { author, createdAt, dressCodeSeen, genresHeard } = rating;
  const age = formatTimeAgo(createdAt, useNow());

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.fill}>
          {club ? (
            <ClubLink club={club} detail={joinDetails([club.city, age])} />
          ) : (
            <UserRow
              user={author}
              detail={joinDetails([t(`common:levels.${author.level}`), age])}
            />
          )}
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <View style={styles.stars}>
        <Stars value={rating.stars} />
        {dressCodeSeen !== null && <DressCodeSeen dressCode={dressCodeSeen} />}
      </View>
      {rating.text !== '' && <Text>{rating.text}</Text>}
      {genresHeard.length > 0 && (
        <View style={styles.genres}>
          <Icon icon={MusicalNoteIcon} size={13} color="textMuted" />
          <Text variant="detail" color="textMuted" style={styles.fill}>
            {t('genresHeard', { genres: formatGenres(genresHeard) })}
          </Text>
        </View>
      )}
      {rating.hidden && <HiddenNotice rating={rating} />}
    </Card>
  );
}

export function RatingCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} style={styles.skeletonCard}>
      <UserRowSkeleton />
      <Skeleton height={11} />
      <Skeleton width="70%" height={11} />
    </Card>
  ));
}

function ClubLink({ club, detail }: { club: ClubSummary; detail: string }) {
  const navigation = useNavigation();

  return (
    <PressableSurface
      shape="row"
      accessibilityLabel={club.name}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
    >
      <SummaryRow
        isStandalone
        picture={<ClubCover club={club} height={COVER_SIZE} style={styles.cover} />}
        title={club.name}
        maxTitleLines={2}
        detail={detail}
      />
    </PressableSurface>
  );
}

function HiddenNotice({ rating }: { rating: Rating }) {
  const { t } = useTranslation('ratings');

  return rating.isRemoved ? (
    <Notice icon={NoSymbolIcon} iconColor="danger" message={t('removed')} />
  ) : (
    <Notice icon={EyeSlashIcon} iconColor="warning" message={t('hidden')} />
  );
}

function DressCodeSeen({ dressCode }: { dressCode: DressCode }) {
  const { t } = useTranslation(['ratings', 'clubs']);
  const label = t(`clubs:dressCodes.${dressCode}`);

  return (
    <Text variant="detail" color="textMuted">
      {dressCode === 'none' ? label : t('dressCodeSeen', { dressCode: label })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  skeletonCard: { gap: spacing.md, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: COVER_SIZE, borderRadius: radii.md },
  accessory: { marginHorizontal: -spacing.sm },
  stars: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  genres: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
