import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';

import { ClubHeading } from '@/components/clubs/ClubHeading';
import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { textRules } from '@/constants/textRules';
import type { ClubSummary } from '@/lib/api/schema';
import { useCreateClaim } from '@/lib/hooks/clubs/useSubmissions';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { showRefusal } from '@/lib/utils/formErrors';

interface ClaimFormProps {
  club: ClubSummary;
  onSent: () => void;
}

export function ClaimForm({ club, onSent }: ClaimFormProps) {
  const { t } = useTranslation('claims');
  const form = useForm({ defaultValues: { note: '' } });
  const { control, handleSubmit } = form;
  const { allowLeaving } = useDiscardGuard(useFormState({ control }).isDirty);
  const { mutate: createClaim, isPending } = useCreateClaim();

  function sendClaim({ note }: { note: string }) {
    createClaim(
      { clubId: club.id, note: note.trim() },
      {
        onSuccess: () => {
          allowLeaving();
          onSent();
        },
        onError: (error) => showRefusal(form, 'note', error),
      },
    );
  }

  return (
    <FormScreen
      header={{ title: t('title') }}
      footer={
        <Button label={t('form.submit')} isLoading={isPending} onPress={handleSubmit(sendClaim)} />
      }
    >
      <ClubHeading variant="screen" club={club} />
      <FormTextField
        multiline
        control={control}
        name="note"
        rule={textRules.claimNote}
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        hint={t('form.noteHint')}
      />
      <ListGroup title={t('form.benefitsTitle')}>
        <ListRow icon={PencilSquareIcon} label={t('form.benefits.details')} />
        <ListRow icon={CalendarDaysIcon} label={t('form.benefits.events')} />
      </ListGroup>
    </FormScreen>
  );
}
