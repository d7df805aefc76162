import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/moderation/ReasonForm';
import { useRejectSubmission } from '@/lib/hooks/moderation/useModerationQueue';
import type { ScreenProps } from '@/navigation/types';

export function RejectSubmissionScreen({ route }: ScreenProps<'RejectSubmission'>) {
  const { kind, id, name } = route.params;
  const { t } = useTranslation('moderation');
  const { mutate: rejectSubmission, isPending } = useRejectSubmission(kind);
  const successMessage = t(`${kind}.rejected`);

  return (
    <ReasonForm
      actionLabel={t(`${kind}.reject`)}
      question={t('reason.rejectionQuestion', { name })}
      hint={t('reason.rejectionHint')}
      commonReasons={t(`${kind}.reasons`, { returnObjects: true })}
      isPending={isPending}
      onSubmit={(reason, closeForm) =>
        rejectSubmission({ id, reason, successMessage }, { onSuccess: closeForm })
      }
    />
  );
}
