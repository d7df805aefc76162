import { StyleSheet, View } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ClubSummary } from '@/lib/api/schema';
import { formatAddress } from '@/lib/utils/clubText';
import { joinDetails } from '@/lib/utils/text';

import { ClubCover } from './ClubCover';

const COVER_SIZES = { card: 52, screen: 72 };
const MAX_TITLE_LENGTH = 24;

interface ClubHeadingProps {
  club: ClubSummary;
  /** What it is the heading of. */
  variant?: keyof typeof COVER_SIZES;
  onPress?: () => void;
}

/** Says which club a card or a screen is about: its cover, name and address. */
export function ClubHeading({ club, variant = 'card', onPress }: ClubHeadingProps) {
  const coverSize = COVER_SIZES[variant];
  const address = formatAddress(club);
  const isTitle = variant === 'screen' && club.name.length <= MAX_TITLE_LENGTH;
  const content = (
    <View style={styles.row}>
      <ClubCover club={club} height={coverSize} style={[styles.cover, { width: coverSize }]} />
      <View style={styles.lines}>
        <Text variant={isTitle ? 'title' : 'name'} role={onPress ? undefined : 'heading'}>
          {club.name}
        </Text>
        <Text variant="detail" color="textMuted">
          {address}
        </Text>
      </View>
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <PressableSurface
      shape="row"
      accessibilityLabel={joinDetails([club.name, address], ', ')}
      onPress={onPress}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { borderRadius: radii.lg },
  lines: { flex: 1, gap: spacing.xxs },
});
