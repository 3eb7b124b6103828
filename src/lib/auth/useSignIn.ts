import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import type { SocialProvider } from '@/platform/socialSignIn';

import { createEmailSession, createNonce, createSocialSession, requestEmailCode } from './authApi';

export function useEmailCodeRequest() {
  const { api, preferences } = useServices();

  return useMutation({
    mutationFn: (email: string) =>
      requestEmailCode(api, email, preferences.store.getState().language),
  });
}

export function useEmailSignIn(email: string) {
  const { api, session } = useServices();

  return useMutation({
    mutationFn: async (code: string) => session.signIn(await createEmailSession(api, email, code)),
  });
}

export function useSocialSignIn() {
  const { api, platform, session } = useServices();

  return useMutation({
    async mutationFn(provider: SocialProvider) {
      const nonce = await createNonce(api);
      const credential = await platform.socialSignIn.requestCredential(provider, nonce);
      if (!credential) return;
      await session.signIn(await createSocialSession(api, { ...credential, provider, nonce }));
    },
  });
}
