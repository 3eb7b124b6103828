import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { hasErrorCode } from '@/lib/api/errors';
import { EMAIL_CODE_LENGTH } from '@/lib/auth/signInForms';
import { useEmailSignIn } from '@/lib/auth/useSignIn';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { spacing } from '@/lib/theme/tokens';

import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

function isCodeRejected(error: unknown): boolean {
  return hasErrorCode(
    error,
    'email_code_invalid',
    'email_code_expired',
    'email_code_attempts_exceeded',
  );
}

/** Submits on the last digit. The button retries after a network failure, which keeps the code. */
export function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const signIn = useEmailSignIn(email);
  const [code, setCode] = useState('');

  function submitCode(completeCode: string) {
    signIn.mutate(completeCode, {
      onError(error) {
        if (isCodeRejected(error)) setCode('');
      },
    });
  }

  function changeCode(nextCode: string) {
    if (signIn.isPending) return;
    setCode(nextCode);
    if (nextCode.length === EMAIL_CODE_LENGTH) submitCode(nextCode);
    else signIn.reset();
  }

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <CodeField code={code} onChange={changeCode} isInvalid={isCodeRejected(signIn.error)} />
        {signIn.error && <FieldError message={getErrorMessage(signIn.error)} />}
      </View>
      <Button
        label={t('code.submit')}
        onPress={() => submitCode(code)}
        isDisabled={code.length < EMAIL_CODE_LENGTH}
        isLoading={signIn.isPending}
      />
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  field: { gap: spacing.sm, marginTop: spacing.md, marginBottom: spacing.sm },
});
