import { execFileSync } from 'node:child_process';

import type { AndroidConfig } from 'expo/config-plugins';

import englishLocale from '../assets/locales/en.json';
import frenchLocale from '../assets/locales/fr.json';

interface Introspection {
  pluginHistory: Record<string, unknown>;
  modResults: {
    ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
    android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  };
}

/** Runs the config plugins. Permissions in the libraries' own manifests are merged later, by Gradle. */
function introspectConfig(variables: Record<string, string> = {}): Introspection {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        NODE_ENV: 'production',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...variables,
      },
    },
  );
  return (JSON.parse(json) as { _internal: Introspection })._internal;
}

describe('a build without settings', () => {
  const { modResults, pluginHistory } = introspectConfig();
  const { infoPlist, entitlements } = modResults.ios;
  const { manifest } = modResults.android.manifest;

  it('has only our iOS usage descriptions', () => {
    // expo-dev-launcher removes its local network description from release builds.
    const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist;

    const entries = Object.entries(releasePlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(entries)).toEqual(frenchLocale.ios);
  });

  it('runs in the iOS background only for location', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('has no iOS entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('applies the plugin that the Google sign-in pods need', () => {
    expect(pluginHistory).toHaveProperty('react-native-nitro-google-signin');
  });

  it('declares only our Android permissions', () => {
    const permissionNames = manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames?.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('is excluded from Android backups', () => {
    expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });
});

it('adds the entitlements of Apple sign-in and share links when they are configured', () => {
  const { modResults } = introspectConfig({
    LACET_API_URL: 'https://lacet.example',
    LACET_APPLE_SIGN_IN: 'true',
  });

  expect(modResults.ios.entitlements).toEqual({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:lacet.example'],
  });
});

it('translates every iOS usage description', () => {
  expect(Object.keys(englishLocale.ios)).toEqual(Object.keys(frenchLocale.ios));
});
