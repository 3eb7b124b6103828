import type { SocialCredential, SocialProvider, SocialSignIn } from '@/platform/socialSignIn';

export class FakeSocialSignIn implements SocialSignIn {
  providers: SocialProvider[] = ['apple', 'google'];
  /** Null simulates a cancellation. */
  credential: SocialCredential | null = { idToken: 'id-token', displayName: 'Camille' };

  async requestCredential() {
    return this.credential;
  }
}
