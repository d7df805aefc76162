import { useTranslation } from 'react-i18next';
import AdjustmentsHorizontalIcon from 'react-native-heroicons/outline/AdjustmentsHorizontalIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusCircleIcon from 'react-native-heroicons/outline/PlusCircleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import { ClubRowsSkeleton } from '@/components/clubs/ClubRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import type { Genre } from '@/lib/api/schema';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useCitySearch, useClubSearch } from '@/lib/hooks/discovery/useSearch';
import { useIsOnline } from '@/lib/hooks/useConnectivity';
import type { SearchChoice } from '@/lib/stores/recentSearchesStore';
import { countActiveFilters } from '@/lib/utils/filters';
import { findGenres } from '@/lib/utils/genreSearch';

import { GenreResults } from './GenreResults';
import { CityResults, ClubResults } from './ResultGroups';

interface SearchResultsProps {
  text: string;
  onChoose: (choice: SearchChoice) => void;
  onChooseGenre: (genre: Genre) => void;
}

export function SearchResults({ text, onChoose, onChooseGenre }: SearchResultsProps) {
  const { filters, setFilters } = useDiscovery();
  const { performAction } = useMemberActions();
  const { t } = useTranslation(['search', 'common']);
  const isOnline = useIsOnline();
  const { query: cityQuery, cities, isUnavailable: areCitiesUnavailable } = useCitySearch(text);
  const { query, clubs, isFromCache } = useClubSearch(text, {
    filters,
    isCacheOnly: areCitiesUnavailable,
  });

  const hasCities = cities !== undefined && cities.length > 0;
  const hasNoClubs = clubs?.length === 0;
  const genres = findGenres(text);
  const isFiltered = clubs !== undefined && !isFromCache && countActiveFilters(filters) > 0;
  const hasNoResults =
    hasNoClubs && genres.length === 0 && (areCitiesUnavailable || cities?.length === 0);
  const unfilteredTextKey = isFromCache ? 'noSavedResults' : 'noResults';
  const emptyTextKey = isFiltered ? 'noFilteredResults' : unfilteredTextKey;
  const resetAction = { label: t('resetFilters'), onPress: () => setFilters({}) };
  const retryAction = { label: t('common:actions.retry'), onPress: () => cityQuery.refetch() };

  return (
    <>
      {!clubs && (
        <QueryFallback
          isCompact={hasCities}
          query={query}
          skeleton={<ClubRowsSkeleton rowCount={3} />}
        />
      )}
      {clubs && clubs.length > 0 && (
        <ClubResults
          title={t(isFromCache ? 'savedClubs' : 'clubs')}
          clubs={clubs}
          isCollapsible={hasCities}
          onChoose={onChoose}
        />
      )}
      {isFiltered && !hasNoResults && (
        <Notice
          icon={AdjustmentsHorizontalIcon}
          message={t('filtersActive')}
          action={resetAction}
        />
      )}
      {hasCities && <CityResults cities={cities} onChoose={onChoose} />}
      {areCitiesUnavailable && (
        <Notice
          icon={SignalSlashIcon}
          message={t(isOnline ? 'citiesFailed' : 'citiesUnavailable')}
          action={isOnline ? retryAction : undefined}
        />
      )}
      {genres.length > 0 && <GenreResults genres={genres} onChoose={onChooseGenre} />}
      {hasNoResults && (
        <EmptyState
          isSection
          icon={MagnifyingGlassIcon}
          title={t(`${emptyTextKey}.title`)}
          message={t(`${emptyTextKey}.message`, { text })}
          action={isFiltered ? resetAction : undefined}
        />
      )}
      {clubs && !isFromCache && !isFiltered && (
        <ListGroup>
          <ListRow
            icon={PlusCircleIcon}
            label={t('addClub.title')}
            description={t('addClub.description')}
            onPress={() => performAction({ type: 'addClub', name: text })}
          />
        </ListGroup>
      )}
    </>
  );
}
