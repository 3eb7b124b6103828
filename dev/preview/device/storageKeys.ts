/** The localStorage key that stands in for the keychain. Playwright writes it to skip sign-in. */
export const TOKEN_STORAGE_KEY = 'preview/session-token';
