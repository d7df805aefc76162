import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { EmailField } from '@/components/auth/EmailField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Button } from '@/components/ui/Button';
import { useRequestSignInMail } from '@/lib/hooks/account/useAuth';
import { useCurrentUser } from '@/lib/hooks/account/useCurrentUser';
import { clearPendingPassword, setPendingPassword } from '@/lib/stores/pendingPasswordStore';
import { normalizeEmail } from '@/lib/utils/credentials';
import { showRefusal } from '@/lib/utils/formErrors';
import type { ScreenProps } from '@/navigation/types';

export function SetPasswordScreen({ navigation, route }: ScreenProps<'SetPassword'>) {
  const { purpose, email: initialEmail = '' } = route.params;
  const { t } = useTranslation('auth');
  const memberEmail = useCurrentUser()?.email;
  const form = useForm({ defaultValues: { email: initialEmail, newPassword: '' } });
  const { mutate: requestMail, isPending } = useRequestSignInMail();

  // This screen stays mounted under the code and link screens, for exactly as long as the flow.
  useEffect(() => clearPendingPassword, []);

  const submitForm = form.handleSubmit((values) => {
    const email = memberEmail ?? normalizeEmail(values.email);
    requestMail(email, {
      onSuccess: () => {
        setPendingPassword(values.newPassword);
        navigation.navigate('SignInCode', { email });
      },
      onError: (error) => showRefusal(form, memberEmail ? 'newPassword' : 'email', error),
    });
  });

  return (
    <AuthFormScreen
      icon={KeyIcon}
      title={t(`setPassword.${purpose}.title`)}
      message={t(`setPassword.${purpose}.message`)}
      footer={
        <Button label={t('setPassword.sendCode')} isLoading={isPending} onPress={submitForm} />
      }
    >
      {memberEmail === undefined && (
        <EmailField
          control={form.control}
          name="email"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={() => submitForm()}
      />
    </AuthFormScreen>
  );
}
