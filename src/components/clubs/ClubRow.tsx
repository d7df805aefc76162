import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HeartIcon from 'react-native-heroicons/solid/HeartIcon';
import SparklesIcon from 'react-native-heroicons/solid/SparklesIcon';
import TicketIcon from 'react-native-heroicons/solid/TicketIcon';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { useIsTextLarge } from '@/components/layout/useIsTextLarge';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { ClubSummary } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { describeAverage, formatGenres } from '@/lib/utils/clubText';
import { getOpenStatus } from '@/lib/utils/openStatus';
import { formatNumber, joinDetails } from '@/lib/utils/text';

import { AverageRating } from './AverageRating';
import { ClubCover } from './ClubCover';
import { OpenStatus } from './OpenStatus';

const COVER_SIZE = 64;
const SMALL_COVER_SIZE = 52;

interface ClubRowProps {
  club: ClubSummary;
  /** Starts the second line: a distance, or by default the city. */
  locationLabel?: string;
  /** Follows the open status, such as a walking time. A narrow row has no room to show it. */
  note?: string;
  /** A line of its own on why the club is listed. */
  reason?: string;
  reasonIcon?: IconComponent;
  /** A control of its own beside the row, such as Navigate. */
  accessory?: ReactNode;
  /** Defaults to opening Club detail. */
  onPress?: () => void;
}

export function ClubRow({
  club,
  locationLabel,
  note,
  reason,
  reasonIcon = SparklesIcon,
  accessory,
  onPress,
}: ClubRowProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation('clubs');
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsSmallPhone() || isTextLarge;
  const coverSize = isNarrow ? SMALL_COVER_SIZE : COVER_SIZE;
  const lineCount = isTextLarge ? 2 : 1;
  const details = joinDetails([
    locationLabel ?? club.city,
    formatGenres(club.genres) || club.address,
  ]);
  const spokenParts = [
    club.name,
    details,
    getOpenStatus(club, useNow()).label,
    note,
    reason,
    describeAverage(club.averageRating),
    t('favouriteCount', { count: club.favCount }),
    club.hasPromotion && t('hasPromotion'),
  ];

  return (
    <View style={styles.container}>
      <PressableSurface
        shape="row"
        accessibilityLabel={joinDetails(spokenParts, ', ')}
        onPress={onPress ?? (() => navigation.navigate('ClubDetail', { clubId: club.id }))}
        style={[styles.row, styles.fill]}
      >
        <View>
          <ClubCover club={club} height={coverSize} style={[styles.cover, { width: coverSize }]} />
          {club.hasPromotion && (
            <View style={[styles.promotion, { backgroundColor: colors.accent }]}>
              <Icon icon={TicketIcon} size={12} color="onAccent" />
            </View>
          )}
        </View>
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant="name" numberOfLines={isNarrow ? 2 : 1} style={styles.fill}>
              {club.name}
            </Text>
            {!isTextLarge && <AverageRating value={club.averageRating} />}
          </View>
          <View style={styles.line}>
            <Text variant="detail" color="textMuted" numberOfLines={lineCount} style={styles.fill}>
              {details}
            </Text>
            {!isTextLarge && <FavouriteCount count={club.favCount} />}
          </View>
          <Text variant="detail" color="textMuted" numberOfLines={lineCount}>
            <OpenStatus club={club} />
            {note !== undefined && !isNarrow && ` · ${note}`}
          </Text>
          {isTextLarge && (
            <View style={styles.line}>
              <AverageRating value={club.averageRating} />
              <FavouriteCount count={club.favCount} />
            </View>
          )}
          {reason !== undefined && (
            <View style={styles.reason}>
              <Icon icon={reasonIcon} size={12} color="accentText" />
              <Text variant="caption" numberOfLines={lineCount} style={styles.fill}>
                {reason}
              </Text>
            </View>
          )}
        </View>
      </PressableSurface>
      {accessory}
    </View>
  );
}

function FavouriteCount({ count }: { count: number }) {
  return (
    <View style={styles.favourites}>
      <Icon icon={HeartIcon} size={13} color={count > 0 ? 'favourite' : 'track'} />
      <Text variant="detail" color="textMuted">
        {formatNumber(count)}
      </Text>
    </View>
  );
}

export function ClubRowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const coverSize = useIsSmallPhone() ? SMALL_COVER_SIZE : COVER_SIZE;

  return (
    <SummaryRowsSkeleton
      rowCount={rowCount}
      pictureSize={coverSize}
      pictureRadius={radii.lg}
      detailLineCount={2}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  cover: { borderRadius: radii.lg },
  promotion: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: spacing.xs,
    borderRadius: radii.capsule,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 1 },
  favourites: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reason: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xxs },
});
