import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { ReasonList } from '@/components/reports/ReasonList';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { textRules } from '@/constants/textRules';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { joinDetails } from '@/lib/utils/text';

interface ReasonFormProps {
  /** The title of the screen and the label of its button. */
  actionLabel: string;
  question: string;
  hint: string;
  commonReasons: string[];
  isPending: boolean;
  /** `closeForm` is for after the request has succeeded. */
  onSubmit: (reason: string, closeForm: () => void) => void;
}

/** A common reason starts the text, and the moderator's own words follow it. */
export function ReasonForm({
  actionLabel,
  question,
  hint,
  commonReasons,
  isPending,
  onSubmit,
}: ReasonFormProps) {
  const navigation = useNavigation();
  const { t } = useTranslation('moderation');
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: '' } });
  const text = useWatch({ control, name: 'reason' });
  const commonReason = commonReasons.find((reason) => text.startsWith(reason)) ?? '';
  const typedText = text.slice(commonReason.length).trim();
  const { allowLeaving } = useDiscardGuard(typedText !== '');

  function selectReason(reason: string) {
    setValue('reason', joinDetails([reason, typedText], ' '), { shouldValidate: true });
  }

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={{ title: actionLabel }}
      footer={
        <Button
          variant="destructive"
          label={actionLabel}
          isLoading={isPending}
          onPress={handleSubmit(({ reason }) => onSubmit(reason.trim(), closeForm))}
        />
      }
    >
      <Field hint={hint}>
        <Text variant="heading" role="heading">
          {question}
        </Text>
      </Field>
      <Field label={t('reason.common')}>
        <ReasonList reasons={commonReasons} value={commonReason} onChange={selectReason} />
      </Field>
      <FormTextField
        multiline
        control={control}
        name="reason"
        rule={textRules.reason}
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
      />
    </FormScreen>
  );
}
