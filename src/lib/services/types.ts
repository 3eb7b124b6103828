import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/client';
import type { EndedSessions } from '@/lib/auth/endedSessions';
import type { Session } from '@/lib/auth/session';
import type { Network } from '@/lib/network/network';
import type { Preferences } from '@/lib/preferences/preferences';
import type { RecordStore } from '@/lib/storage/recordStore';
import type { UserStorage } from '@/lib/storage/userStorage';
import type { AppConfig } from '@/platform/config';
import type { Platform } from '@/platform/platform';

export interface CoreServices {
  config: AppConfig;
  platform: Platform;
  api: ApiClient;
  session: Session;
  endedSessions: EndedSessions;
  preferences: Preferences;
  network: Network;
  queryClient: QueryClient;
  /** Records that belong to no account. */
  deviceRecords: RecordStore;
  /** Returns a new UUID. */
  createId: () => string;
}

/** Its `api` keeps this user's token, so a late request never runs as the next account. */
export interface UserContext extends CoreServices {
  userId: string;
  storage: UserStorage;
}

/** A service that lives from sign-in to sign-out. */
export interface UserService {
  /** Reads the disk only: it also runs in the headless background task. */
  load(): Promise<void>;
  /** Runs while the screens are mounted, and returns its cleanup. */
  start?(): () => void;
  /** Runs at sign-out. The service writes nothing once it has resolved. */
  close?(): Promise<void>;
  /** Erases a deleted account's data held outside `storage`, after `close` or without `load`. */
  erase?(): Promise<void>;
}
