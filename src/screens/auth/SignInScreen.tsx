import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/EmailField';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { SignInHeading } from '@/components/auth/SignInHeading';
import { SignInLayout } from '@/components/auth/SignInLayout';
import { Button } from '@/components/ui/Button';
import { useRequestSignInMail } from '@/lib/hooks/account/useAuth';
import { useDropPendingActionOnClose } from '@/lib/hooks/account/useSignInFlow';
import { normalizeEmail } from '@/lib/utils/credentials';
import { showRefusal } from '@/lib/utils/formErrors';
import type { ScreenProps } from '@/navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: '' } });
  const { mutate: requestMail, isPending } = useRequestSignInMail();
  useDropPendingActionOnClose();

  const submitForm = form.handleSubmit((values) => {
    const email = normalizeEmail(values.email);
    requestMail(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: (error) => showRefusal(form, 'email', error),
    });
  });

  return (
    <SignInLayout>
      <SignInHeading />
      <EmailField
        control={form.control}
        name="email"
        isLabelHidden
        placeholder={t('email.label')}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('signIn.sendLink')} isLoading={isPending} onPress={submitForm} />
      <Button
        variant="secondary"
        label={t('signIn.usePassword')}
        onPress={() => navigation.navigate('PasswordSignIn', { email: form.getValues('email') })}
      />
      <LegalLinks />
    </SignInLayout>
  );
}
