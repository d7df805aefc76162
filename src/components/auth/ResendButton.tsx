import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useRequestSignInMail } from '@/lib/hooks/account/useAuth';
import { showToast } from '@/lib/utils/toast';

const SECOND_MS = 1000;
const RESEND_DELAY_SECONDS = 30;

/** Mount it when the first mail has been sent. It counts down before it offers each further one. */
export function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const { mutate: requestMail, isPending } = useRequestSignInMail({ showsErrorInline: false });
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    // Reads the clock, because timers pause while the user is in their mail app.
    const deadline = Date.now() + RESEND_DELAY_SECONDS * SECOND_MS;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((deadline - Date.now()) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  function resendMail() {
    requestMail(email, {
      onSuccess: () => {
        setRemainingSeconds(RESEND_DELAY_SECONDS);
        showToast('success', t('code.resent'));
      },
    });
  }

  return (
    <View style={styles.row}>
      <Text color="textMuted">
        {isWaiting ? t('code.resendIn', { count: remainingSeconds }) : t('code.missing')}
      </Text>
      {isPending && <Spinner />}
      {!isWaiting && !isPending && (
        <TextButton variant="bodyStrong" label={t('code.resend')} onPress={resendMail} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
