import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import MusicalNoteIcon from 'react-native-heroicons/solid/MusicalNoteIcon';

import { ClubCover } from '@/components/clubs/ClubCover';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import type { ClubSummary, DressCode, Rating } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { formatGenres } from '@/lib/utils/clubText';
import { joinDetails } from '@/lib/utils/text';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

const PICTURE_SIZE = 40;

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

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        {club ? (
          <ClubLink club={club} createdAt={createdAt} />
        ) : (
          <>
            <Avatar user={author} size={PICTURE_SIZE} />
            <Byline
              name={author.displayName}
              detail={t(`common:levels.${author.level}`)}
              createdAt={createdAt}
            />
          </>
        )}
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
      {rating.hidden && <Notice icon={EyeSlashIcon} iconColor="warning" message={t('hidden')} />}
    </Card>
  );
}

export function RatingCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} style={styles.skeletonCard}>
      <View style={styles.header}>
        <Skeleton width={PICTURE_SIZE} height={PICTURE_SIZE} radius={radii.capsule} />
        <Skeleton width="45%" height={14} />
      </View>
      <Skeleton height={11} />
      <Skeleton width="70%" height={11} />
    </Card>
  ));
}

function ClubLink({ club, createdAt }: { club: ClubSummary; createdAt: string }) {
  const navigation = useNavigation();

  return (
    <PressableSurface
      shape="row"
      accessibilityLabel={club.name}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      style={[styles.header, styles.fill]}
    >
      <ClubCover club={club} height={PICTURE_SIZE} style={styles.cover} />
      <Byline name={club.name} detail={club.city} createdAt={createdAt} />
    </PressableSurface>
  );
}

function Byline({ name, detail, createdAt }: { name: string; detail: string; createdAt: string }) {
  const nowMs = useNow();

  return (
    <View style={styles.fill}>
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="detail" color="textMuted">
        {joinDetails([detail, formatTimeAgo(createdAt, nowMs)])}
      </Text>
    </View>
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
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  cover: { width: PICTURE_SIZE, borderRadius: radii.md },
  accessory: { marginHorizontal: -spacing.sm },
  stars: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  genres: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
