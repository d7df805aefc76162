import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgeGrid, useBadgeRowLength } from '@/components/badges/BadgeGrid';
import { NightMapSection } from '@/components/nightMap/NightMapSection';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useActivity } from '@/lib/hooks/account/useActivity';
import { listEarnedBadges, selectFeaturedBadges } from '@/lib/utils/badges';

import { GenreMixSection } from './GenreMixSection';
import { LatestPhotosSection } from './LatestPhotosSection';
import { LatestRatingsSection } from './LatestRatingsSection';
import { ActivitySkeleton } from './ProfileSkeleton';

export function ActivitySections() {
  const navigation = useNavigation();
  const { t } = useTranslation('badges');
  const query = useActivity();
  const badgeCount = useBadgeRowLength();

  if (!query.data) {
    return <QueryFallback isCompact query={query} skeleton={<ActivitySkeleton />} />;
  }
  const { badges, genreMix, ratingCount, photoCount } = query.data;

  return (
    <>
      <View>
        <SectionHeader
          title={t('title')}
          detail={t('progress', {
            progress: listEarnedBadges(badges).length,
            target: badges.length,
          })}
          onPress={() => navigation.navigate('Badges')}
        />
        <BadgeGrid badges={selectFeaturedBadges(badges, badgeCount)} columnCount={badgeCount} />
      </View>
      <NightMapSection activity={query.data} />
      <GenreMixSection genreMix={genreMix} />
      {ratingCount > 0 && <LatestRatingsSection ratingCount={ratingCount} />}
      {photoCount > 0 && <LatestPhotosSection photoCount={photoCount} />}
    </>
  );
}
