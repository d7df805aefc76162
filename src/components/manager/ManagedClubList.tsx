import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { useManagedClubs } from '@/lib/hooks/clubs/useManagedClubs';

import { ManagedClubCard, ManagedClubSkeleton } from './ManagedClubCard';

export function ManagedClubList() {
  const navigation = useNavigation();
  const { t } = useTranslation(['manager', 'claims']);
  const query = useManagedClubs();
  const refreshControl = usePullToRefresh(query.refetch);
  const clubs = query.data?.items;

  return (
    <ScrollContent refreshControl={refreshControl}>
      {clubs?.map((club) => (
        <ManagedClubCard key={club.id} club={club} />
      ))}
      {clubs?.length === 0 && (
        <EmptyState
          icon={BuildingStorefrontIcon}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {clubs ? (
        <Button
          variant="secondary"
          icon={KeyIcon}
          label={t('claims:title')}
          onPress={() => navigation.navigate('FindClubToClaim')}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ManagedClubSkeleton />} />
      )}
    </ScrollContent>
  );
}
