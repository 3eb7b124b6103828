import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { emailFormSchema } from '@/lib/auth/signInForms';
import { useEmailCodeRequest } from '@/lib/auth/useSignIn';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const codeRequest = useEmailCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const requestError = codeRequest.error ? getErrorMessage(codeRequest.error) : undefined;

  const submitForm = handleSubmit(({ email }) => {
    // A screen that mounts under an open keyboard gets no event telling it to avoid it.
    Keyboard.dismiss();
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('email.label')}
            placeholder={t('email.label')}
            isLabelHidden
            icon="mail-outline"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            error={fieldState.invalid ? t('email.invalid') : requestError}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <Button
        label={t('email.submit')}
        onPress={() => void submitForm()}
        isLoading={codeRequest.isPending}
      />
    </>
  );
}
