/** Build-time settings. A null key or client id turns its feature off. */
export interface AppConfig {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  googleMapsApiKey: string | null;
  googleWebClientId: string | null;
  googleIosClientId: string | null;
  isAppleSignInEnabled: boolean;
  operatorName: string | null;
  operatorEmail: string | null;
}
