import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { useEmailCodeRequest } from '@/lib/auth/useSignIn';

const RESEND_DELAY_S = 30;

/** Reads the clock on each tick, because timers stop while the user is in their mail app. */
function useResendCountdown() {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [remainingS, setRemainingS] = useState(RESEND_DELAY_S);
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => {
      setRemainingS(RESEND_DELAY_S - Math.round((Date.now() - startedAtMs) / 1000));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [isRunning, startedAtMs]);

  function restartCountdown() {
    setStartedAtMs(Date.now());
    setRemainingS(RESEND_DELAY_S);
  }

  return { remainingS, restartCountdown };
}

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const { t } = useTranslation('auth');
  const toast = useToast();
  const showErrorToast = useErrorToast();
  const codeRequest = useEmailCodeRequest();
  const { remainingS, restartCountdown } = useResendCountdown();

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess() {
        restartCountdown();
        onResent();
        toast.showSuccess(t('code.resent'));
      },
      onError: showErrorToast,
    });
  }

  if (remainingS > 0) {
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        {t('code.resendIn', { seconds: remainingS })}
      </Text>
    );
  }
  return (
    <View>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('code.spamHint')}
      </Text>
      <Button
        label={t('code.resend')}
        variant="plain"
        onPress={resendCode}
        isLoading={codeRequest.isPending}
      />
    </View>
  );
}
