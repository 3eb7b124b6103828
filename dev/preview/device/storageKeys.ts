/** Of the localStorage keys that stand in for the keychain. Playwright writes one to skip sign-in. */
export const TOKEN_KEY_PREFIX = 'preview/';
