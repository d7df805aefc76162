import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import MoonIcon from 'react-native-heroicons/outline/MoonIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';

import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabTitle } from '@/components/layout/TabTitle';
import { useTabScroll } from '@/components/navigation/useTabScroll';
import { CityNotice } from '@/components/recommended/CityNotice';
import { DistantCityNotice } from '@/components/recommended/DistantCityNotice';
import {
  RecommendationList,
  RecommendationListSkeleton,
} from '@/components/recommended/RecommendationList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RadioChips } from '@/components/ui/RadioChips';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { spacing } from '@/constants/theme';
import { useDistantCity } from '@/lib/hooks/discovery/useDistantCity';
import {
  RECOMMENDATION_FILTERS,
  RECOMMENDATION_RADIUS_KM,
  useRecommendations,
  type RecommendationFilter,
} from '@/lib/hooks/discovery/useRecommendations';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

const EMPTY_ICONS = { all: MapIcon, newToMe: SparklesIcon, openTonight: MoonIcon };

export function RecommendedScreen() {
  const { t } = useTranslation('recommended');
  const openTab = useOpenTab();
  const formatDistance = useFormatDistance();
  const [filter, setFilter] = useState<RecommendationFilter>('all');
  const distantCity = useDistantCity();
  const [showsDistantCity, setShowsDistantCity] = useState(false);
  const {
    query,
    recommendations,
    isPersonalised = false,
    cityName,
  } = useRecommendations(filter, showsDistantCity ? distantCity : undefined);
  const refreshControl = usePullToRefresh(query.refetch);
  const scrollProps = useTabScroll();
  const subtitle = t(isPersonalised ? 'subtitle.personalised' : 'subtitle.general', {
    radius: formatDistance(RECOMMENDATION_RADIUS_KM),
    origin: cityName ?? t('subtitle.device'),
  });

  return (
    <Screen>
      <ScrollContent
        {...scrollProps}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View>
          <TabTitle title={t('title')} subtitle={subtitle} />
          <RadioChips
            options={RECOMMENDATION_FILTERS}
            value={filter}
            accessibilityLabel={t('filterLabel')}
            getLabel={(option) => t(`filters.${option}`)}
            onChange={setFilter}
          />
        </View>
        {distantCity ? (
          <DistantCityNotice
            cityName={distantCity.name}
            isShown={showsDistantCity}
            onToggle={() => setShowsDistantCity(!showsDistantCity)}
          />
        ) : (
          cityName !== undefined && <CityNotice cityName={cityName} />
        )}
        {!recommendations && (
          <QueryFallback query={query} skeleton={<RecommendationListSkeleton />} />
        )}
        {recommendations?.length === 0 && (
          <EmptyState
            icon={EMPTY_ICONS[filter]}
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            action={{
              label: t(`empty.${filter}.action`),
              onPress: () => (filter === 'all' ? openTab('Map') : setFilter('all')),
            }}
          />
        )}
        {recommendations && recommendations.length > 0 && (
          <RecommendationList recommendations={recommendations} isPersonalised={isPersonalised} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
});
