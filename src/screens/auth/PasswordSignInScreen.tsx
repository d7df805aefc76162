import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { usePasswordSignIn } from '@/lib/hooks/account/useAuth';
import { normalizeEmail } from '@/lib/utils/credentials';
import { showRefusal } from '@/lib/utils/formErrors';
import type { ScreenProps } from '@/navigation/types';

export function PasswordSignInScreen({ navigation, route }: ScreenProps<'PasswordSignIn'>) {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({ defaultValues: { email: route.params.email, password: '' } });
  const { mutate: signIn, isPending } = usePasswordSignIn();

  const submitForm = form.handleSubmit(({ email, password }) =>
    signIn(
      { email: normalizeEmail(email), password },
      { onError: (error) => showRefusal(form, 'password', error) },
    ),
  );

  function openSetPassword(purpose: 'create' | 'reset') {
    navigation.navigate('SetPassword', { purpose, email: form.getValues('email') });
  }

  return (
    <AuthFormScreen
      icon={Logo}
      title={t('passwordSignIn.title')}
      message={t('passwordSignIn.message')}
      footer={
        <Button label={t('common:actions.signIn')} isLoading={isPending} onPress={submitForm} />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.label')}
        autoComplete="current-password"
        findError={(password) => (password === '' ? t('password.required') : undefined)}
        onSubmitEditing={() => submitForm()}
      />
      <View style={styles.links}>
        <TextButton
          variant="bodyStrong"
          color="textMuted"
          label={t('passwordSignIn.forgot')}
          onPress={() => openSetPassword('reset')}
        />
        <TextButton
          variant="bodyStrong"
          label={t('passwordSignIn.create')}
          onPress={() => openSetPassword('create')}
        />
      </View>
    </AuthFormScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
