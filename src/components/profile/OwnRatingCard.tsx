import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { RatingCard } from '@/components/ratings/RatingCard';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import type { OwnRating } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useDeleteRating } from '@/lib/hooks/clubs/useRatings';

export function OwnRatingCard({ rating }: { rating: OwnRating }) {
  const { t } = useTranslation('profile');
  const { performAction } = useMemberActions();
  const { deleteRating } = useDeleteRating();
  const { club } = rating;

  return (
    <RatingCard
      rating={rating}
      club={club}
      style={styles.card}
      accessory={
        <View style={styles.actions}>
          {club.status === 'approved' && (
            <IconButton
              variant="plain"
              color="textMuted"
              icon={PencilSquareIcon}
              accessibilityLabel={t('ratings.edit', { name: club.name })}
              onPress={() => performAction({ type: 'rate', club })}
            />
          )}
          <IconButton
            variant="plain"
            color="textMuted"
            icon={TrashIcon}
            accessibilityLabel={t('ratings.delete', { name: club.name })}
            onPress={() => deleteRating(club)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});
