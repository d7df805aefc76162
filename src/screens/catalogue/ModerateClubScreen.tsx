import { useTranslation } from 'react-i18next';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';

import { ClubAdminSkeleton } from '@/components/clubs/ClubAdminSkeleton';
import { ClubHeading } from '@/components/clubs/ClubHeading';
import { ClubLinks } from '@/components/clubs/ClubLinks';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ClubClosureButton } from '@/components/moderation/ClubClosureButton';
import { ClubManagers } from '@/components/moderation/ClubManagers';
import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { ClubSummary } from '@/lib/api/schema';
import { useClub } from '@/lib/hooks/clubs/useClub';
import { isPublicClub } from '@/lib/utils/clubFacts';
import type { ScreenProps } from '@/navigation/types';

export function ModerateClubScreen({ navigation, route }: ScreenProps<'ModerateClub'>) {
  const { t } = useTranslation(['moderation', 'clubs']);
  const query = useClub(route.params.clubId);
  const queueAction = {
    label: t('club.openQueue'),
    onPress: () => navigation.navigate('ModerationQueue', undefined, { pop: true }),
  };

  function renderClub(club: ClubSummary) {
    return (
      <>
        <ClubHeading variant="screen" club={club} />
        {club.status !== 'approved' && (
          <Notice
            icon={InformationCircleIcon}
            iconColor="warning"
            message={t(`clubs:status.${club.status}`)}
            action={club.status === 'pending' ? queueAction : undefined}
          />
        )}
        <ClubLinks clubId={club.id} />
        {isPublicClub(club) && (
          <>
            <ClubManagers club={club} />
            <ClubClosureButton club={club} />
          </>
        )}
      </>
    );
  }

  return (
    <Screen header={{ title: t('club.title') }}>
      <ModeratorGate skeleton={<ClubAdminSkeleton />}>
        <ScrollContent>
          {query.data ? (
            renderClub(query.data)
          ) : (
            <QueryFallback query={query} skeleton={<ClubAdminSkeleton />} />
          )}
        </ScrollContent>
      </ModeratorGate>
    </Screen>
  );
}
