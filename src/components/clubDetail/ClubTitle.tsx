import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import { OpenStatus } from '@/components/clubs/OpenStatus';
import { DetailLine } from '@/components/ui/DetailLine';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import type { Club, ClubPin, ClubSummary } from '@/lib/api/schema';
import { useCityIfDistant, useDistanceFromDevice } from '@/lib/hooks/location/useDistance';
import { useNow } from '@/lib/hooks/useNow';
import { formatDressCode, formatPriceLevel } from '@/lib/utils/clubFacts';
import { describeAverage } from '@/lib/utils/clubText';
import { getEventPhase } from '@/lib/utils/eventTime';
import { getOpenStatus } from '@/lib/utils/openStatus';

const SHORT_NAME_LENGTH = 14;
const MEDIUM_NAME_LENGTH = 40;

/** Shows as much as is known: a pin has the least, a list's summary more, the loaded club all. */
export function ClubTitle({ club }: { club: Club | ClubSummary | ClubPin }) {
  const distance = useDistanceFromDevice(club);
  const city = useCityIfDistant(club);

  return (
    <View style={styles.title}>
      {'genres' in club && club.genres.length > 0 && <GenreTags club={club} />}
      <Text variant={getNameVariant(club.name)} role="heading">
        {club.name}
      </Text>
      <DetailLine>
        {'status' in club ? (
          <CurrentStatus club={club} />
        ) : (
          <Text variant="detailStrong">{describeAverage(club.averageRating)}</Text>
        )}
        {city}
        {distance}
        {'currencySymbol' in club && [formatPriceLevel(club), formatDressCode(club)]}
      </DetailLine>
    </View>
  );
}

/** A party can run outside the club's regular hours, or when those are unknown. */
function CurrentStatus({ club }: { club: Club | ClubSummary }) {
  const { t } = useTranslation('clubDetail');
  const nowMs = useNow();
  const events = 'events' in club && club.status === 'approved' ? club.events : [];
  const hasActiveParty = events.some(
    (event) => event.kind === 'party' && getEventPhase(event, nowMs) === 'active',
  );

  if (hasActiveParty && !getOpenStatus(club, nowMs).isOpen) {
    return (
      <Text variant="detailStrong" color="success">
        {t('partyOnNow')}
      </Text>
    );
  }
  return <OpenStatus club={club} />;
}

function GenreTags({ club }: { club: Club | ClubSummary }) {
  const { t } = useTranslation(['clubDetail', 'clubs']);

  return (
    <View style={styles.genres}>
      {club.genres.map((genre) => (
        <Tag key={genre} variant="floating" label={t(`clubs:genres.${genre}`)} />
      ))}
      {'areGenresFromMembers' in club && club.areGenresFromMembers && (
        <Tag variant="floating" color="textMuted" icon={UsersIcon} label={t('fromMembers')} />
      )}
    </View>
  );
}

function getNameVariant(name: string): TextVariant {
  if (name.length <= SHORT_NAME_LENGTH) {
    return 'hero';
  }
  return name.length <= MEDIUM_NAME_LENGTH ? 'title' : 'heading';
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs },
  genres: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginBottom: spacing.xs,
  },
});
