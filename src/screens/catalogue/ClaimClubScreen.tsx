import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { ClubFormFallback } from '@/components/clubForm/ClubFormFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ClaimForm } from '@/components/submissions/ClaimForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useClubSnapshot } from '@/lib/hooks/clubs/useClubSnapshot';
import { SUBMISSION_DEPENDENT_KEYS } from '@/lib/hooks/clubs/useSubmissions';
import { useRefetchOnFocus } from '@/lib/hooks/useRefetchOnFocus';
import type { ScreenProps } from '@/navigation/types';

export function ClaimClubScreen({ navigation, route }: ScreenProps<'ClaimClub'>) {
  const { clubId } = route.params;
  const { t } = useTranslation('claims');
  const { club, query } = useClubSnapshot(clubId);
  const user = useCurrentUser();
  useRefetchOnFocus(SUBMISSION_DEPENDENT_KEYS);

  if (!club) {
    return <ClubFormFallback title={t('title')} query={query} />;
  }
  // A manager gets here by starting the claim as a guest, or just after its approval.
  if (user?.managedClubIds.includes(clubId)) {
    return (
      <ClaimStatus
        icon={KeyIcon}
        title={t('find.managed')}
        message={t('form.alreadyManager', { name: club.name })}
        action={{
          label: t('manage'),
          onPress: () => navigation.replace('ManagedClub', { clubId }),
        }}
      />
    );
  }
  if (user?.openClaimClubIds?.includes(clubId)) {
    return (
      <ClaimStatus
        icon={ClockIcon}
        title={t('open')}
        message={t('sent.claims.message', { name: club.name })}
        action={{
          label: t('sent.seeAll'),
          onPress: () => navigation.popTo('Submissions', { kind: 'claims' }),
        }}
      />
    );
  }
  return (
    <ClaimForm
      club={club}
      onSent={() => navigation.replace('SubmissionSent', { kind: 'claims', club })}
    />
  );
}

/** Replaces the form when the user has no claim to send. */
function ClaimStatus(props: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation('claims');

  return (
    <Screen header={{ title: t('title'), dismissKind: 'close' }}>
      <ScrollContent>
        <EmptyState {...props} />
      </ScrollContent>
    </Screen>
  );
}
