import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { ClubCardsSkeleton } from '@/components/clubs/ClubCardsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import type { Claim } from '@/lib/api/schema';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { useMemberActions } from '@/lib/hooks/account/useMemberActions';
import {
  SUBMISSION_DEPENDENT_KEYS,
  useOwnClaims,
  useSubmittedClubs,
} from '@/lib/hooks/clubs/useSubmissions';
import { useRefetchOnFocus } from '@/lib/hooks/useRefetchOnFocus';

import { SubmissionCard } from './SubmissionCard';

export function SubmissionsSkeleton() {
  return <ClubCardsSkeleton bodyHeight={32} cardCount={3} />;
}

export function SubmittedClubList() {
  const { t } = useTranslation('claims');
  const { performAction } = useMemberActions();
  const query = useSubmittedClubs();
  useRefetchOnFocus(SUBMISSION_DEPENDENT_KEYS);

  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={({ item: club }) => <SubmissionCard club={club} submission={club} />}
      skeleton={<SubmissionsSkeleton />}
      emptyState={
        <EmptyState
          icon={MapPinIcon}
          title={t('submissions.noClubsTitle')}
          message={t('submissions.noClubsMessage')}
          action={{ label: t('find.addClub'), onPress: () => performAction({ type: 'addClub' }) }}
        />
      }
    />
  );
}

export function OwnClaimList() {
  const navigation = useNavigation();
  const { t } = useTranslation('claims');
  const query = useOwnClaims();
  useRefetchOnFocus(SUBMISSION_DEPENDENT_KEYS);

  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={({ item: claim }) => <OwnClaimCard claim={claim} />}
      skeleton={<SubmissionsSkeleton />}
      emptyState={
        <EmptyState
          icon={KeyIcon}
          title={t('submissions.noClaimsTitle')}
          message={t('submissions.noClaimsMessage')}
          action={{ label: t('title'), onPress: () => navigation.navigate('FindClubToClaim') }}
        />
      }
    />
  );
}

function OwnClaimCard({ claim }: { claim: Claim }) {
  const navigation = useNavigation();
  const { t } = useTranslation('claims');
  const clubId = claim.club.id;
  const isManager = useCurrentUser()?.managedClubIds.includes(clubId);
  const status = claim.status === 'open' ? 'pending' : claim.status;

  return (
    <SubmissionCard club={claim.club} submission={{ ...claim, status }}>
      {status === 'approved' && isManager ? (
        <Button
          size="small"
          variant="secondary"
          label={t('manage')}
          onPress={() => navigation.navigate('ManagedClub', { clubId })}
        />
      ) : (
        <Field label={t('submissions.note')}>
          <Text color="textMuted">{claim.note}</Text>
        </Field>
      )}
    </SubmissionCard>
  );
}
