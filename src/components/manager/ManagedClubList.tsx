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
  const claimAction = {
    label: t('claims:title'),
    onPress: () => navigation.navigate('FindClubToClaim'),
  };

  return (
    <ScrollContent refreshControl={refreshControl}>
      {!clubs && <QueryFallback query={query} skeleton={<ManagedClubSkeleton />} />}
      {clubs?.length === 0 && (
        <EmptyState
          icon={BuildingStorefrontIcon}
          title={t('empty.title')}
          message={t('empty.message')}
          action={claimAction}
        />
      )}
      {clubs?.map((club) => (
        <ManagedClubCard key={club.id} club={club} />
      ))}
      {clubs && clubs.length > 0 && <Button variant="secondary" icon={KeyIcon} {...claimAction} />}
    </ScrollContent>
  );
}
