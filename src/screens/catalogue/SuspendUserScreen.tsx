import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/moderation/ReasonForm';
import { useSuspendUser } from '@/lib/hooks/moderation/useModeration';
import type { ScreenProps } from '@/navigation/types';

export function SuspendUserScreen({ route }: ScreenProps<'SuspendUser'>) {
  const { userId, displayName } = route.params;
  const { t } = useTranslation('moderation');
  const { mutate: suspendUser, isPending } = useSuspendUser({ id: userId, displayName });

  return (
    <ReasonForm
      actionLabel={t('suspension.title')}
      question={t('suspension.question', { name: displayName })}
      hint={t('suspension.hint')}
      commonReasons={t('suspension.reasons', { returnObjects: true })}
      isPending={isPending}
      onSubmit={(reason, closeForm) => suspendUser(reason, { onSuccess: closeForm })}
    />
  );
}
