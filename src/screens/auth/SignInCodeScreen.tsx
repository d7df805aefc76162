import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import EnvelopeOpenIcon from 'react-native-heroicons/outline/EnvelopeOpenIcon';

import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { CodeField } from '@/components/auth/CodeField';
import { ResendButton } from '@/components/auth/ResendButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { useVerifySignIn } from '@/lib/hooks/account/useAuth';
import { SIGN_IN_CODE_LENGTH } from '@/lib/utils/credentials';
import type { ScreenProps } from '@/navigation/types';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const { mutate: verifySignIn, reset: clearError, error, isPending } = useVerifySignIn();
  const isRefused = error !== null && !hasErrorCode(error, 'offline');

  function submitCode(completeCode: string) {
    verifySignIn(
      { email, code: completeCode },
      {
        onError: (cause) => {
          // After any other failure the code may be right, so it stays for another attempt.
          if (hasErrorCode(cause, 'invalid')) {
            setCode('');
          }
        },
      },
    );
  }

  function handleChange(newCode: string) {
    if (isPending) {
      return;
    }
    clearError();
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(newCode);
    }
  }

  return (
    <AuthFormScreen
      icon={EnvelopeOpenIcon}
      title={t('code.title')}
      message={
        <Trans
          t={t}
          i18nKey="code.message"
          components={{ address: <Text variant="bodyStrong">{email}</Text> }}
        />
      }
      footer={
        <Button
          label={t('continue')}
          isLoading={isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeField
        value={code}
        error={isRefused ? getErrorMessage(error) : undefined}
        onChange={handleChange}
      />
      <ResendButton email={email} />
    </AuthFormScreen>
  );
}
