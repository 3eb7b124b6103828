import { useMutation } from '@tanstack/react-query';

import { useUserServices } from '@/lib/services/context';

import type { ProfileFormValues } from './profileForm';

export function useProfileUpdate() {
  const { account, media } = useUserServices();

  return useMutation({
    async mutationFn({ displayName, photoUri }: ProfileFormValues) {
      if (photoUri === undefined) return account.updateProfile({ displayName });
      const photoKey =
        photoUri && (await media.uploadFile(await media.importFile(photoUri, 'photo')));
      await account.updateProfile({ displayName, photoKey });
    },
  });
}
