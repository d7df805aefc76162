import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { ClubFormFallback } from '@/components/clubForm/ClubFormFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ClaimForm } from '@/components/submissions/ClaimForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useClubSnapshot } from '@/lib/hooks/clubs/useClubSnapshot';
import type { ScreenProps } from '@/navigation/types';

export function ClaimClubScreen({ navigation, route }: ScreenProps<'ClaimClub'>) {
  const { clubId } = route.params;
  const { t } = useTranslation('claims');
  const { club, query } = useClubSnapshot(clubId);
  const user = useCurrentUser();

  if (!club) {
    return <ClubFormFallback title={t('title')} query={query} />;
  }
  // A manager gets here by starting the claim as a guest.
  if (user?.managedClubIds.includes(clubId)) {
    return (
      <Screen header={{ title: t('title'), dismissKind: 'close' }}>
        <ScrollContent>
          <EmptyState
            icon={KeyIcon}
            title={t('find.managed')}
            message={t('form.alreadyManager', { name: club.name })}
            action={{
              label: t('manage'),
              onPress: () => navigation.replace('ManagedClub', { clubId }),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <ClaimForm
      club={club}
      onSent={() => navigation.replace('SubmissionSent', { kind: 'claims', club })}
    />
  );
}
