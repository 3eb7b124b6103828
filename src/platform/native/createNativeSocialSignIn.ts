import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import type { AppConfig } from '../config';
import type { SocialCredential, SocialProvider, SocialSignIn } from '../socialSignIn';

type SocialConfig = Pick<
  AppConfig,
  'isAppleSignInEnabled' | 'googleWebClientId' | 'googleIosClientId'
>;

function listProviders(config: SocialConfig): SocialProvider[] {
  const isIos = Platform.OS === 'ios';
  const providers: SocialProvider[] = [];
  if (isIos && config.isAppleSignInEnabled) providers.push('apple');
  if (config.googleWebClientId && (!isIos || config.googleIosClientId)) providers.push('google');
  return providers;
}

async function requestAppleCredential(nonce: string): Promise<SocialCredential | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (identityToken === null) throw new Error('Apple sign-in returned no identityToken');
    return {
      idToken: identityToken,
      authorizationCode: authorizationCode ?? undefined,
      displayName: fullName?.givenName || undefined,
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}

async function requestGoogleCredential(
  config: SocialConfig,
  nonce: string,
): Promise<SocialCredential | null> {
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = config;
  if (webClientId === null) throw new Error('Google sign-in requires googleWebClientId');

  GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce });
  // On iOS, `signIn` would reuse a stored token, which lacks the new nonce.
  const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (!data) return null;
  return { idToken: data.idToken, displayName: data.user.givenName || undefined };
}

export function createNativeSocialSignIn(config: SocialConfig): SocialSignIn {
  return {
    providers: listProviders(config),
    requestCredential: (provider, nonce) =>
      provider === 'apple' ? requestAppleCredential(nonce) : requestGoogleCredential(config, nonce),
  };
}
