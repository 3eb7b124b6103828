import type { AxiosAdapter } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';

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
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NotificationsAdapter } from './notifications';
import type { OfflinePacks } from './offlinePacks';
import type { SocialSignIn } from './socialSignIn';
import type { TerrainViewProps } from './terrain';

/** The device, as each entry point hands it to `createServices`. */
export interface Platform {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  connectivity: Connectivity;
  fetchStream: FetchStream;
  files: DeviceFiles;
  httpAdapter: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  offlinePacks: OfflinePacks;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  shareSheet: ShareSheet;
  socialSignIn: SocialSignIn;
  systemSettings: SystemSettings;
  /** Null when the build has no 3D provider. */
  TerrainView: ComponentType<TerrainViewProps> | null;
  tokenStorage: TokenStorage;
  uploader: Uploader;
}
