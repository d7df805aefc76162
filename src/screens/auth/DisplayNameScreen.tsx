import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { textRules } from '@/constants/textRules';
import { useChooseDisplayName } from '@/lib/hooks/account/useAuth';
import { useDropPendingActionOnClose } from '@/lib/hooks/account/useSignInFlow';
import { showRefusal } from '@/lib/utils/formErrors';

export function DisplayNameScreen() {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { displayName: '' } });
  const { mutate: chooseDisplayName, isPending } = useChooseDisplayName();
  useDropPendingActionOnClose();

  const submitForm = form.handleSubmit(({ displayName }) =>
    chooseDisplayName(displayName.trim(), {
      onError: (error) => showRefusal(form, 'displayName', error),
    }),
  );

  return (
    <AuthFormScreen
      icon={SparklesIcon}
      title={t('displayName.title')}
      message={t('displayName.message')}
      dismissKind="close"
      footer={<Button label={t('continue')} isLoading={isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        rule={textRules.displayName}
        label={t('displayName.label')}
        placeholder={t('displayName.placeholder')}
        hint={t('displayName.hint')}
        icon={UserIcon}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </AuthFormScreen>
  );
}
