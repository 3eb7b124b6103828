import type { AppConfig } from '@/platform/config';

import { version } from '../../package.json';

export const previewConfig: AppConfig = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8000`,
  appVersion: version,
  googleMapsApiKey: null,
  googleWebClientId: null,
  googleIosClientId: null,
  isAppleSignInEnabled: false,
  operatorName: 'Lacet',
  operatorEmail: 'contact@example.com',
};
