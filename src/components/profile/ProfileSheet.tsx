import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { MAX_DISPLAY_NAME_LENGTH, profileFormSchema } from '@/lib/account/profileForm';
import { useProfileUpdate } from '@/lib/account/useProfileUpdate';
import type { User } from '@/lib/auth/session';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

import { ProfilePhotoField } from './ProfilePhotoField';

interface ProfileSheetProps {
  title: string;
  user: User;
  onClose: (isSaved: boolean) => void;
}

export function ProfileSheet({ title, user, onClose }: ProfileSheetProps) {
  const { t } = useTranslation(['profile', 'common']);
  const getErrorMessage = useErrorMessage();
  const profileUpdate = useProfileUpdate();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: user.displayName ?? '', photoUri: undefined },
  });
  const requestClose = useDiscardGuard(formState.isDirty, () => onClose(false));

  const submitForm = handleSubmit((values) => {
    profileUpdate.mutate(values, { onSuccess: () => onClose(true) });
  });

  return (
    <ModalSheet
      title={title}
      subtitle={t('form.subtitle')}
      onClose={requestClose}
      footer={
        <>
          {profileUpdate.error && <FieldError message={getErrorMessage(profileUpdate.error)} />}
          <Button
            label={t('common:actions.save')}
            onPress={() => void submitForm()}
            isLoading={profileUpdate.isPending}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="photoUri"
        render={({ field }) => (
          <ProfilePhotoField user={user} photoUri={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            label={t('form.name')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submitForm()}
            error={
              fieldState.error &&
              t(fieldState.error.type === 'too_big' ? 'form.nameTooLong' : 'form.nameMissing')
            }
            characterLimit={MAX_DISPLAY_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="given-name"
            enterKeyHint="done"
          />
        )}
      />
    </ModalSheet>
  );
}
