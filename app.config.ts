import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { ios as permissionTexts } from './assets/locales/fr.json';
import { version } from './package.json';

const APPLICATION_ID = 'fr.lacet.app';
const ACCENT_COLOR = '#B4532A';
const APPLE_SIGN_IN_ENTITLEMENT = 'com.apple.developer.applesignin';
const GPX_UTI = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';
// Mail and chat apps rarely know the GPX type.
const OPENABLE_MIME_TYPES = [
  GPX_MIME_TYPE,
  'application/xml',
  'text/xml',
  'application/octet-stream',
];
// The 32-character token alone: the photos and the GPX file under it belong to the browser.
const SHARE_LINK_PATTERN = `/s/${'.'.repeat(32)}`;
const STORE_BUILD_VARIABLES = ['LACET_API_URL', 'LACET_OPERATOR_NAME', 'LACET_OPERATOR_EMAIL'];

const apiUrl = process.env.LACET_API_URL ? new URL(process.env.LACET_API_URL) : undefined;
const shareLinkHosts = apiUrl?.protocol === 'https:' ? [apiUrl.hostname] : [];
const associatedDomains = shareLinkHosts.map((host) => `applinks:${host}`);
const googleIosClientId = process.env.LACET_GOOGLE_IOS_CLIENT_ID;
const googleUrlScheme = googleIosClientId
  ? googleIosClientId.split('.').reverse().join('.')
  : `com.googleusercontent.apps.${APPLICATION_ID}`;

const isStoreBuild = process.env.EAS_BUILD_PROFILE === 'production';
const missingVariables = STORE_BUILD_VARIABLES.filter((name) => !(name in process.env));
if (isStoreBuild && missingVariables.length > 0) {
  throw new Error(`The production build profile requires ${missingVariables.join(', ')}`);
}
// Both systems block cleartext HTTP in a release build.
if (isStoreBuild && apiUrl?.protocol !== 'https:') {
  throw new Error(`LACET_API_URL must use https, got "${process.env.LACET_API_URL}"`);
}

const plugins: ExpoConfig['plugins'] = [
  '@maplibre/maplibre-react-native',
  ['expo-router', { sitemap: false }],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: '#F7F7F4',
      dark: { backgroundColor: '#0E100F' },
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission:
        permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      // Never requested, but the App Store rejects a build that links Core Motion without it.
      motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
      cameraPermission: permissionTexts.NSCameraUsageDescription,
      microphonePermission: false,
    },
  ],
  // Needed even without a client id: `pod install` fails without its modular headers.
  ['react-native-nitro-google-signin', { iosUrlScheme: googleUrlScheme }],
];

/** Removes the iOS capabilities that library plugins always add and that this build does not use. */
const withoutUnusedCapabilities: ConfigPlugin = (baseConfig) => {
  const configWithEntitlements = withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    if (!modConfig.ios?.usesAppleSignIn) delete modConfig.modResults[APPLE_SIGN_IN_ENTITLEMENT];
    return modConfig;
  });
  return withInfoPlist(configWithEntitlements, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });
};

const config: ExpoConfig = {
  name: 'Lacet',
  slug: 'lacet',
  scheme: 'lacet',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { fr: './assets/locales/fr.json', en: './assets/locales/en.json' },
  plugins,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: process.env.LACET_APPLE_SIGN_IN === 'true',
    // An empty list would still add the entitlement.
    associatedDomains: associatedDomains.length > 0 ? associatedDomains : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'fr',
      CFBundleAllowMixedLocalizations: true,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'GPX',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [GPX_UTI],
        },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_UTI,
          UTTypeDescription: 'GPX',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': [GPX_MIME_TYPE],
          },
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Tracks, and the registration of the location task, must not reach another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENABLE_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
      ...shareLinkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPattern: SHARE_LINK_PATTERN }],
      })),
    ],
  },
  extra: {
    apiUrl: apiUrl?.origin,
    googleMapsApiKey: process.env.LACET_GOOGLE_MAPS_API_KEY,
    googleWebClientId: process.env.LACET_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId,
    operatorName: process.env.LACET_OPERATOR_NAME,
    operatorEmail: process.env.LACET_OPERATOR_EMAIL,
  },
};

export default withoutUnusedCapabilities(config);
