import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { Button } from '@/components/ui/Button';
import { setPendingPassword } from '@/lib/stores/pendingPasswordStore';

import { AuthFormScreen } from './AuthFormScreen';
import { NewPasswordField } from './NewPasswordField';

/** Asks again for a pending password that was lost. `onDone` also runs if the user skips it. */
export function RepeatPasswordForm({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { newPassword: '' } });
  const submitForm = form.handleSubmit(({ newPassword }) => {
    setPendingPassword(newPassword);
    onDone();
  });

  return (
    <AuthFormScreen
      icon={KeyIcon}
      title={t('repeatPassword.title')}
      message={t('repeatPassword.message')}
      footer={
        <>
          <Button label={t('repeatPassword.save')} onPress={submitForm} />
          <Button variant="plain" label={t('repeatPassword.skip')} onPress={onDone} />
        </>
      }
    >
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={() => submitForm()}
      />
    </AuthFormScreen>
  );
}
