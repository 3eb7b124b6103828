import type { AxiosAdapter } from 'axios';

import type {
  AppLifecycle,
  BackButton,
  Connectivity,
  FetchStream,
  KeyValueStorage,
  ShareSheet,
  SystemSettings,
  TokenStorage,
  Uploader,
} from './device';
import type { DeviceFiles } from './files';

/** The device, as each entry point hands it to `createServices`. */
export interface Platform {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  connectivity: Connectivity;
  fetchStream: FetchStream;
  files: DeviceFiles;
  httpAdapter: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
  uploader: Uploader;
}
