import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import ClockIcon from 'react-native-heroicons/solid/ClockIcon';
import KeyIcon from 'react-native-heroicons/solid/KeyIcon';

import { ClubRow, ClubRowsSkeleton } from '@/components/clubs/ClubRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { ClubSummary } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import { useClubSearch } from '@/lib/hooks/discovery/useSearch';

export function ClaimSearchResults({ text }: { text: string }) {
  const navigation = useNavigation();
  const { t } = useTranslation('claims');
  const user = useCurrentUser();
  const { performAction } = useMemberActions();
  const { query, clubs } = useClubSearch(text);

  function renderClub(club: ClubSummary) {
    return user?.managedClubIds.includes(club.id) ? (
      <ClubRow
        key={club.id}
        club={club}
        reason={t('find.managed')}
        reasonIcon={KeyIcon}
        onPress={() => navigation.navigate('ManagedClub', { clubId: club.id })}
      />
    ) : (
      <ClubRow
        key={club.id}
        club={club}
        reason={user?.openClaimClubIds?.includes(club.id) ? t('open') : undefined}
        reasonIcon={ClockIcon}
        onPress={() => performAction({ type: 'claim', club })}
      />
    );
  }

  if (!clubs) {
    return <QueryFallback query={query} skeleton={<ClubRowsSkeleton rowCount={3} />} />;
  }
  if (clubs.length === 0) {
    return (
      <EmptyState
        isSection
        icon={MagnifyingGlassIcon}
        title={t('find.emptyTitle')}
        message={t('find.emptyMessage')}
        action={{
          label: t('find.addClub'),
          onPress: () => performAction({ type: 'addClub', name: text }),
        }}
      />
    );
  }
  return <View>{clubs.map(renderClub)}</View>;
}
