import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { AccessGate } from '@/components/auth/AccessGate';
import { ClubAdminSkeleton } from '@/components/clubs/ClubAdminSkeleton';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ManagedEventList } from '@/components/manager/ManagedEventList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useClub } from '@/lib/hooks/clubs/useClub';
import { useLiveClubs } from '@/lib/hooks/useLiveUpdates';
import type { ScreenProps } from '@/navigation/types';

export function ManagedClubScreen({ navigation, route }: ScreenProps<'ManagedClub'>) {
  const { clubId } = route.params;
  const { t } = useTranslation('manager');
  const clubQuery = useClub(clubId);
  useLiveClubs([clubId]);

  return (
    <Screen header={{ title: t('club.title') }}>
      <AccessGate
        isAllowed={(user) => user.managedClubIds.includes(clubId)}
        skeleton={<ClubAdminSkeleton />}
        refusal={
          <EmptyState
            icon={KeyIcon}
            title={t('club.refusalTitle')}
            message={t('club.refusalMessage')}
            action={{
              label: t('club.claim'),
              onPress: () => navigation.replace('ClaimClub', { clubId }),
            }}
          />
        }
      >
        {clubQuery.data ? (
          <ManagedEventList club={clubQuery.data} />
        ) : (
          <ScrollContent>
            <QueryFallback query={clubQuery} skeleton={<ClubAdminSkeleton />} />
          </ScrollContent>
        )}
      </AccessGate>
    </Screen>
  );
}
