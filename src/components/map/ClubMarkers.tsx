import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ClubPin } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import type { Cluster } from '@/lib/map/clustering';
import { describeAverage } from '@/lib/utils/clubText';
import { joinDetails } from '@/lib/utils/text';

import { CLUSTER_SIZE, ClusterBubble } from './ClusterBubble';
import { PIN_SIZE, RatingPin } from './RatingPin';

interface ClubMarkersProps {
  markers: (ClubPin | Cluster)[];
  /** Must keep its identity, or every cluster renders again. */
  onClusterPress: (clusterId: number) => void;
}

/** Each key holds all that its marker shows, because Android draws a marker only once. */
export function ClubMarkers({ markers, onClusterPress }: ClubMarkersProps) {
  const favouriteIds = new Set(useCurrentUser()?.favouriteClubIds);

  return markers.map((marker) => {
    if ('clusterId' in marker) {
      const key = [marker.lat, marker.lng, marker.clubCount].join();
      return <ClusterMarker key={key} {...marker} onPress={onClusterPress} />;
    }
    const isFavourite = favouriteIds.has(marker.id);
    const key = [marker.id, marker.averageRating, marker.hasPromotion, isFavourite].join();
    return <PinMarker key={key} {...marker} isFavourite={isFavourite} />;
  });
}

const PinMarker = memo(function PinMarker({
  isFavourite,
  ...pin
}: ClubPin & { isFavourite: boolean }) {
  const { Marker } = useServices().map;
  const navigation = useNavigation();
  const { t } = useTranslation(['map', 'clubs']);
  const spokenParts = [
    t('pin', { name: pin.name }),
    describeAverage(pin.averageRating),
    isFavourite && t('favourite'),
    pin.hasPromotion && t('clubs:hasPromotion'),
  ];

  return (
    <Marker
      lat={pin.lat}
      lng={pin.lng}
      {...PIN_SIZE}
      anchor="bottom"
      // Where pins overlap, the better rated one is on top.
      zIndex={Math.round((pin.averageRating ?? 0) * 10) + 1}
      accessibilityLabel={joinDetails(spokenParts, ', ')}
      onPress={() => navigation.navigate('ClubDetail', { clubId: pin.id, pin })}
    >
      <RatingPin
        averageRating={pin.averageRating}
        isFavourite={isFavourite}
        hasPromotion={pin.hasPromotion}
      />
    </Marker>
  );
});

const ClusterMarker = memo(function ClusterMarker({
  clusterId,
  clubCount,
  lat,
  lng,
  onPress,
}: Cluster & { onPress: (clusterId: number) => void }) {
  const { Marker } = useServices().map;
  const { t } = useTranslation('map');

  return (
    <Marker
      lat={lat}
      lng={lng}
      {...CLUSTER_SIZE}
      // Like a pin, so that the distance between two markers is the one that was clustered.
      anchor="bottom"
      accessibilityLabel={t('cluster', { count: clubCount })}
      onPress={() => onPress(clusterId)}
    >
      <ClusterBubble clubCount={clubCount} />
    </Marker>
  );
});
