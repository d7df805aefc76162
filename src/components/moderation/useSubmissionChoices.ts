import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SubmissionKind } from '@/lib/hooks/clubs/useSubmissions';
import { useApproveSubmission } from '@/lib/hooks/moderation/useModerationQueue';
import { checkOnline } from '@/lib/hooks/useWrite';

import type { Choice } from './DecisionCard';

interface Submission {
  kind: SubmissionKind;
  id: string;
  /** What the rejection screen calls it. */
  name: string;
}

/** Returns the Reject and Approve buttons of a club or a claim. */
export function useSubmissionChoices(submission: Submission, successMessage: string): Choice[] {
  const { kind, id } = submission;
  const navigation = useNavigation();
  const { t } = useTranslation('moderation');
  const { mutate: approveSubmission, isPending } = useApproveSubmission(kind);

  function openRejection() {
    if (checkOnline()) {
      navigation.navigate('RejectSubmission', submission);
    }
  }

  return [
    { label: t(`${kind}.reject`), variant: 'destructive', onPress: openRejection },
    {
      label: t(`${kind}.approve`),
      isLoading: isPending,
      onPress: () => approveSubmission({ id, successMessage }),
    },
  ];
}
