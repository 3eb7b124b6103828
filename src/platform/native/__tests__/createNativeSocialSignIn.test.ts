import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, type OneTapResponse } from 'react-native-nitro-google-signin';

import { createNativeSocialSignIn } from '../createNativeSocialSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: { configure: jest.fn(), presentExplicitSignIn: jest.fn() },
}));

const CONFIG = { isAppleSignInEnabled: true, googleWebClientId: 'web', googleIosClientId: 'ios' };
const socialSignIn = createNativeSocialSignIn(CONFIG);

describe('providers', () => {
  it.each([
    ['ios', {}, ['apple', 'google']],
    ['ios', { isAppleSignInEnabled: false }, ['google']],
    ['ios', { googleIosClientId: null }, ['apple']],
    ['android', { googleIosClientId: null }, ['google']],
    ['android', { googleWebClientId: null }, []],
  ] as const)('on %s with %j are %j', (os, overrides, expectedProviders) => {
    jest.replaceProperty(Platform, 'OS', os);

    const { providers } = createNativeSocialSignIn({ ...CONFIG, ...overrides });

    expect(providers).toEqual(expectedProviders);
  });
});

describe('Apple', () => {
  it('returns the token, authorization code and given name for the nonce', async () => {
    jest.mocked(signInAsync).mockResolvedValue({
      identityToken: 'token',
      authorizationCode: 'code',
      fullName: { givenName: 'Camille', familyName: 'Martin' },
    } as AppleAuthenticationCredential);

    const credential = await socialSignIn.requestCredential('apple', 'nonce');

    expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'nonce' }));
    expect(credential).toEqual({
      idToken: 'token',
      authorizationCode: 'code',
      displayName: 'Camille',
    });
  });

  it('resolves to null when the user cancels', async () => {
    jest
      .mocked(signInAsync)
      .mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    await expect(socialSignIn.requestCredential('apple', 'nonce')).resolves.toBeNull();
  });

  it('rejects on any other error', async () => {
    jest.mocked(signInAsync).mockRejectedValue(new Error('request failed'));

    await expect(socialSignIn.requestCredential('apple', 'nonce')).rejects.toThrow(
      'request failed',
    );
  });
});

describe('Google', () => {
  const presentSignIn = jest.mocked(GoogleOneTapSignIn.presentExplicitSignIn);

  it('returns the token and given name for the nonce', async () => {
    presentSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'token', user: { givenName: 'Camille' } },
    } as OneTapResponse);

    const credential = await socialSignIn.requestCredential('google', 'nonce');

    expect(GoogleOneTapSignIn.configure).toHaveBeenLastCalledWith({
      webClientId: 'web',
      iosClientId: 'ios',
      nonce: 'nonce',
    });
    expect(credential).toEqual({ idToken: 'token', displayName: 'Camille' });
  });

  it('resolves to null when the user cancels', async () => {
    presentSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    await expect(socialSignIn.requestCredential('google', 'nonce')).resolves.toBeNull();
  });
});
