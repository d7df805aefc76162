import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/layout/FormScreen';
import { ReasonList } from '@/components/reports/ReasonList';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { textRules } from '@/constants/textRules';
import { useCreateReport } from '@/lib/hooks/moderation/useReports';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { joinDetails } from '@/lib/utils/text';
import type { ScreenProps } from '@/navigation/types';

/** The details follow a common reason in the report's one text, so they leave room for it. */
const MAX_COMMON_REASON_LENGTH = 50;
const OPTIONAL_DETAILS_RULE = { maxLength: textRules.reason.maxLength - MAX_COMMON_REASON_LENGTH };

interface ReportValues {
  choice: string;
  details: string;
}

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { targetType, targetId, name } = route.params;
  const { t } = useTranslation('reports');
  const { control, handleSubmit, clearErrors } = useForm<ReportValues>({
    defaultValues: { choice: '', details: '' },
  });
  const { field: choiceField, fieldState: choiceState } = useController({
    control,
    name: 'choice',
    rules: { required: t('reasonRequired') },
  });
  const { allowLeaving } = useDiscardGuard(useWatch({ control, name: 'details' }).trim() !== '');
  const { mutate: createReport, isPending } = useCreateReport();
  const commonReasons = t(`targets.${targetType}.reasons`, { returnObjects: true });
  const isOtherReason = choiceField.value === t('otherReason');

  function selectReason(choice: string) {
    choiceField.onChange(choice);
    clearErrors('details');
  }

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  function submitReport({ choice, details }: ReportValues) {
    const reason = joinDetails([!isOtherReason && choice, details.trim()], ': ');
    createReport({ targetType, targetId, reason }, { onSuccess: closeForm });
  }

  return (
    <FormScreen
      header={{ title: t('title') }}
      footer={
        <Button label={t('send')} isLoading={isPending} onPress={handleSubmit(submitReport)} />
      }
    >
      <Field hint={t('privacy')} error={choiceState.error?.message}>
        <Text variant="title" role="heading" numberOfLines={4}>
          {t(`targets.${targetType}.title`, { name })}
        </Text>
      </Field>
      <ReasonList
        reasons={[...commonReasons, t('otherReason')]}
        value={choiceField.value}
        onChange={selectReason}
      />
      <FormTextField
        multiline
        control={control}
        name="details"
        rule={isOtherReason ? textRules.reason : OPTIONAL_DETAILS_RULE}
        label={t(isOtherReason ? 'details' : 'optionalDetails')}
        placeholder={t('detailsPlaceholder')}
      />
    </FormScreen>
  );
}
