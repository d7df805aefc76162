import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import { ClubCounts } from '@/components/clubDetail/ClubCounts';
import { ClubPhotoCard } from '@/components/clubs/ClubPhotoCard';
import { OpenStatus } from '@/components/clubs/OpenStatus';
import { DetailLine } from '@/components/ui/DetailLine';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { ClubSummary } from '@/lib/api/schema';

const PHOTO_HEIGHT = 190;
const COUNTS_HEIGHT = 66;

export function ManagedClubCard({ club }: { club: ClubSummary }) {
  const navigation = useNavigation();
  const { t } = useTranslation('manager');

  return (
    <View style={styles.card}>
      <ClubPhotoCard
        club={club}
        minHeight={PHOTO_HEIGHT}
        tag={<Tag variant="floating" icon={PencilSquareIcon} label={t('club.title')} />}
        accessibilityLabel={t('manage', { name: club.name })}
        onPress={() => navigation.navigate('ManagedClub', { clubId: club.id })}
      >
        <Text variant="title" numberOfLines={2}>
          {club.name}
        </Text>
        <DetailLine color="text">
          {club.city}
          <OpenStatus club={club} />
        </DetailLine>
      </ClubPhotoCard>
      <ClubCounts club={club} />
    </View>
  );
}

export function ManagedClubSkeleton() {
  return (
    <View style={styles.card}>
      <Skeleton height={PHOTO_HEIGHT} radius={radii.card} />
      <Skeleton height={COUNTS_HEIGHT} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
