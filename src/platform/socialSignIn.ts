export type SocialProvider = 'apple' | 'google';

export interface SocialCredential {
  idToken: string;
  /** Apple only: the server trades it for the token that it revokes at account deletion. */
  authorizationCode?: string;
  /** The given name only, since it is shown beside public routes. */
  displayName?: string;
}

export interface SocialSignIn {
  /** The providers that this build configures and this OS supports. */
  providers: readonly SocialProvider[];
  /** Resolves to null when the user cancels. The ID token carries `nonce`. */
  requestCredential(provider: SocialProvider, nonce: string): Promise<SocialCredential | null>;
}
