import { useTranslation } from 'react-i18next';

import { ClubPhotoCard } from '@/components/clubs/ClubPhotoCard';
import { OnNowTag } from '@/components/events/OnNowTag';
import { DetailLine } from '@/components/ui/DetailLine';
import { Text } from '@/components/ui/Text';
import type { FeedEvent } from '@/lib/api/schema';
import { useClubLabel } from '@/lib/hooks/clubs/useClubLabel';
import { formatEventTimes } from '@/lib/utils/eventTime';
import { joinDetails } from '@/lib/utils/text';

export const PARTY_CARD_HEIGHT = 216;

interface ActivePartyCardProps {
  event: FeedEvent;
  onPress: () => void;
}

export function ActivePartyCard({ event, onPress }: ActivePartyCardProps) {
  const { t } = useTranslation('events');
  const details = [useClubLabel(event.club), formatEventTimes(event)];

  return (
    <ClubPhotoCard
      club={event.club}
      minHeight={PARTY_CARD_HEIGHT}
      tag={<OnNowTag />}
      accessibilityLabel={joinDetails([event.title, t('onNow'), ...details], ', ')}
      onPress={onPress}
    >
      <Text variant="title" numberOfLines={2}>
        {event.title}
      </Text>
      <DetailLine color="text">{details}</DetailLine>
    </ClubPhotoCard>
  );
}
