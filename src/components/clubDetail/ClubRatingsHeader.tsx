import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RatingSummary } from '@/components/ratings/RatingSummary';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stars } from '@/components/ui/Stars';
import { spacing } from '@/constants/theme';
import type { Club } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';

export function ClubRatingsHeader({ club }: { club: Club }) {
  const { t } = useTranslation('clubDetail');
  const { performAction } = useMemberActions();

  if (club.ratingCount > 0) {
    return (
      <View>
        <SectionHeader title={t('ratings.title')} detail={t('ratings.order')} />
        <RatingSummary club={club} />
      </View>
    );
  }
  // A removed rating does not count, but its author still sees its card below.
  if (club.ownRating) {
    return <SectionHeader title={t('ratings.title')} />;
  }
  if (club.status !== 'approved') {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('ratings.title')} />
      <Card style={styles.emptyCard}>
        <Stars value={0} size={26} />
        <EmptyState
          title={t('ratings.emptyTitle')}
          message={t('ratings.emptyMessage')}
          action={{
            label: t('ratings.emptyAction'),
            onPress: () => performAction({ type: 'rate', club }),
          }}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'center', paddingTop: spacing.xl },
});
