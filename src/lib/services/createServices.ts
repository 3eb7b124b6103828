import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient } from '@/lib/api/client';
import { createQueryClient } from '@/lib/api/createQueryClient';
import type { ApiError } from '@/lib/api/errors';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { createEndedSessions } from '@/lib/auth/endedSessions';
import { createSession, type Credentials, type SignOutReason } from '@/lib/auth/session';
import { reportError } from '@/lib/errors/reportError';
import { i18n } from '@/lib/i18n/i18n';
import { createNetwork } from '@/lib/network/network';
import { createPreferences } from '@/lib/preferences/preferences';
import { STORAGE_FORMAT_VERSION } from '@/lib/storage/formatVersion';
import { createRecordStore } from '@/lib/storage/recordStore';
import { createUserStorage } from '@/lib/storage/userStorage';
import type { AppConfig } from '@/platform/config';
import type { Platform } from '@/platform/platform';

import { createUserServices, type UserServices } from './createUserServices';
import type { CoreServices } from './types';

export interface Services extends CoreServices {
  userScope: StoreApi<{ userServices: UserServices | null }>;
  /** Restores the stored state once, without the network. Resolves to null when signed out. */
  loadUserServices(): Promise<UserServices | null>;
}

export function createServices(platform: Platform, config: AppConfig): Services {
  const deviceRecords = createRecordStore(
    platform.keyValueStorage,
    `${STORAGE_FORMAT_VERSION}/device`,
  );
  const userScope: Services['userScope'] = createStore(() => ({ userServices: null }));
  const enqueueLoad = createTaskQueue();
  const preferences = createPreferences(deviceRecords);
  const network = createNetwork(platform);
  const session = createSession({
    records: deviceRecords,
    tokenStorage: platform.tokenStorage,
    onOpen: openUserScope,
    onClose: closeUserScope,
  });
  const endedSessions = createEndedSessions({
    records: deviceRecords,
    tokenStorage: platform.tokenStorage,
    network,
    createId: randomUUID,
    createClient: (token) => createAuthenticatedClient(() => token),
    isSignedIn(userId) {
      const state = session.store.getState();
      return state.status === 'signedIn' && state.user.id === userId;
    },
    eraseUserData: (userId) => eraseUserData(createServicesForUser(userId, null)),
  });
  const core: CoreServices = {
    config,
    platform,
    deviceRecords,
    preferences,
    session,
    endedSessions,
    api: createAuthenticatedClient(() => session.getToken()),
    network,
    queryClient: createQueryClient(),
    createId: randomUUID,
  };

  preferences.store.subscribe(({ language }) => {
    if (language !== i18n.language) i18n.changeLanguage(language).catch(reportError);
  });

  function createAuthenticatedClient(getToken: () => string | null) {
    return createApiClient({
      baseUrl: config.apiUrl,
      adapter: platform.httpAdapter,
      getToken,
      getLanguage: () => preferences.store.getState().language,
      onTokenRejected: handleRejectedToken,
    });
  }

  function handleRejectedToken(token: string, error: ApiError) {
    if (token !== session.getToken()) return;
    session
      .signOut(error.code === 'account_deleted' ? 'accountDeleted' : 'expired')
      .catch(reportError);
  }

  function createServicesForUser(userId: string, token: string | null) {
    return createUserServices({
      ...core,
      api: createAuthenticatedClient(() => token),
      userId,
      storage: createUserStorage(platform, userId),
    });
  }

  async function openUserScope({ user, token }: Credentials) {
    const userServices = createServicesForUser(user.id, token);
    await userServices.lifecycle.load();
    userScope.setState({ userServices });
  }

  async function closeUserScope({ user, token }: Credentials, reason: SignOutReason) {
    const { userServices } = userScope.getState();
    if (!userServices) return;
    userScope.setState({ userServices: null });
    // Before the signed-out screens render, or it would also cancel the queries that they start.
    core.queryClient.clear();
    await userServices.lifecycle.close();
    await platform.files.removeTemporaryFiles().catch(reportError);
    if (reason === 'accountDeleted') {
      await eraseUserData(userServices);
    } else {
      // A full disk must not prevent the sign-out.
      await endedSessions.addSession(user.id, token).catch(reportError);
    }
  }

  async function loadUserServices() {
    if (session.store.getState().status === 'loading') {
      await Promise.all([preferences.load(), core.network.load()]);
      await session.load();
    }
    return userScope.getState().userServices;
  }

  return { ...core, userScope, loadUserServices: () => enqueueLoad(loadUserServices) };
}

async function eraseUserData({ lifecycle, storage }: UserServices): Promise<void> {
  await lifecycle.erase();
  await storage.eraseAll();
}
