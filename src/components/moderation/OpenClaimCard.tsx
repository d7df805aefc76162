import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { ClubHeading } from '@/components/clubs/ClubHeading';
import { UserRow } from '@/components/profile/UserRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Claim } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { joinDetails } from '@/lib/utils/text';
import { formatTimeAgo } from '@/lib/utils/timeAgo';

import { DecisionCard } from './DecisionCard';
import { Quote } from './Quote';
import { useSubmissionChoices } from './useSubmissionChoices';

export function OpenClaimCard({ item: claim }: { item: Claim }) {
  const { id, club, claimant, managers = [] } = claim;
  const navigation = useNavigation();
  const { t } = useTranslation(['moderation', 'common']);
  const names = { claimant: claimant.displayName, club: club.name };
  const name = t('claims.subject', names);
  const choices = useSubmissionChoices({ kind: 'claims', id, name }, t('claims.approved', names));
  const detail = joinDetails([
    t(`common:levels.${claimant.level}`),
    formatTimeAgo(claim.createdAt, useNow()),
  ]);
  const managerNames = managers.map((manager) => manager.displayName).join(', ');

  return (
    <DecisionCard accessibilityLabel={name} choices={choices}>
      <ClubHeading
        club={club}
        onPress={() => navigation.navigate('ModerateClub', { clubId: club.id })}
      />
      {managers.length > 0 && (
        <Notice
          icon={KeyIcon}
          iconColor="warning"
          message={t('claims.managedBy', { names: managerNames })}
        />
      )}
      <Quote>
        <UserRow user={claimant} detail={detail} />
        <Text selectable>{claim.note}</Text>
      </Quote>
    </DecisionCard>
  );
}
