import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';

import { RepeatPasswordForm } from '@/components/auth/RepeatPasswordForm';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { useVerifySignIn } from '@/lib/hooks/account/useAuth';
import {
  clearPendingPassword,
  isPendingPasswordLost,
  pendingPasswordStore,
} from '@/lib/stores/pendingPasswordStore';
import type { ScreenProps } from '@/navigation/types';

/** Opened by `nightpin://sign-in?token=…`. */
export function SignInLinkScreen(props: ScreenProps<'SignInLink'>) {
  const [wasPasswordLost] = useState(isPendingPasswordLost);
  const [needsPassword, setNeedsPassword] = useState(wasPasswordLost);

  // Otherwise the password belongs to the SetPassword screen below this one.
  useEffect(() => (wasPasswordLost ? clearPendingPassword : undefined), [wasPasswordLost]);

  if (needsPassword) {
    return <RepeatPasswordForm onDone={() => setNeedsPassword(false)} />;
  }
  return <LinkVerification {...props} />;
}

function LinkVerification({ navigation, route }: ScreenProps<'SignInLink'>) {
  const token = route.params?.token ?? '';
  const { t } = useTranslation(['auth', 'common']);
  const { isSignedIn } = useSession();
  const { mutate: verifySignIn, error, isIdle } = useVerifySignIn();

  // A link changes a member's account only if they agree, or if it confirms their new password.
  const handleLink = useEffectEvent((linkToken: string) => {
    if (!isSignedIn || pendingPasswordStore.getState().newPassword !== undefined) {
      verifySignIn({ token: linkToken });
    }
  });

  useEffect(() => {
    if (token !== '') {
      handleLink(token);
    }
  }, [token]);

  function requestNewLink() {
    // The code screen can resend the mail, and keeps a new password.
    if (navigation.getState().routes.some(({ name }) => name === 'SignInCode')) {
      navigation.goBack();
    } else {
      navigation.popTo('SignIn');
    }
  }

  function renderStatus() {
    if (token === '' || hasErrorCode(error, 'invalid')) {
      return (
        <EmptyState
          icon={ClockIcon}
          tone="warning"
          title={t('link.expiredTitle')}
          message={t('link.expiredMessage')}
          action={{ label: t('link.requestNew'), onPress: requestNewLink }}
        />
      );
    }
    if (error) {
      const isOffline = hasErrorCode(error, 'offline');
      return (
        <EmptyState
          icon={ExclamationTriangleIcon}
          tone="warning"
          title={t('link.failedTitle')}
          message={isOffline ? t('link.offlineMessage') : getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: () => verifySignIn({ token }) }}
        />
      );
    }
    if (isSignedIn && isIdle) {
      return (
        <EmptyState
          icon={CheckIcon}
          title={t('link.signedInTitle')}
          message={t('link.signedInMessage')}
          action={{ label: t('link.stay'), onPress: () => navigation.goBack() }}
        >
          <TextButton
            variant="bodyStrong"
            color="textMuted"
            label={t('link.switch')}
            onPress={() => verifySignIn({ token })}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon={Logo} title={t('link.verifying')} message={t('link.verifyingMessage')}>
        <Spinner style={styles.spinner} />
      </EmptyState>
    );
  }

  return (
    <Screen header={{ dismissKind: 'close' }}>
      <ScrollContent contentContainerStyle={styles.content}>{renderStatus()}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  spinner: { marginTop: spacing.lg },
});
