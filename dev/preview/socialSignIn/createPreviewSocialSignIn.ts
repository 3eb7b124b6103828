import type { SocialSignIn } from '@/platform/socialSignIn';

/** The development server accepts any ID token, as one demo account per provider. */
export function createPreviewSocialSignIn(): SocialSignIn {
  return {
    providers: ['apple', 'google'],
    requestCredential: (provider) => Promise.resolve({ idToken: `preview-${provider}` }),
  };
}
