import Constants from 'expo-constants';

import type { AppConfig } from '@/platform/config';

const DEVELOPMENT_API_PORT = 8000;

/** `extra` is filled by app.config.ts. */
function readSetting(name: keyof AppConfig): string | null {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return typeof value === 'string' && value !== '' ? value : null;
}

/** A development build loads its bundle from the computer that also runs the API. */
function buildDevelopmentApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('LACET_API_URL must be set in a build that runs without Metro');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

export function readNativeConfig(): AppConfig {
  return {
    apiUrl: readSetting('apiUrl') ?? buildDevelopmentApiUrl(),
    appVersion: Constants.expoConfig?.version ?? '',
    googleMapsApiKey: readSetting('googleMapsApiKey'),
    googleWebClientId: readSetting('googleWebClientId'),
    googleIosClientId: readSetting('googleIosClientId'),
    isAppleSignInEnabled: Constants.expoConfig?.ios?.usesAppleSignIn === true,
    operatorName: readSetting('operatorName'),
    operatorEmail: readSetting('operatorEmail'),
  };
}
