import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode, reportUnlessApiError } from '@/lib/api/errors';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { Network } from '@/lib/network/network';
import type { RecordStore } from '@/lib/storage/recordStore';
import type { TokenStorage, Unsubscribe } from '@/platform/device';

import { revokeSession } from './authApi';

const RECORD_KEY_PREFIX = 'endedSessions/';

interface EndedSessionRecord {
  userId: string;
  tokenKey: string;
}

/**
 * Keeps the token of each account that signed out and left data on this device. The server revokes
 * it at the next connection, and later answers it with `account_deleted` if the account is deleted.
 */
export interface EndedSessions {
  addSession(userId: string, token: string): Promise<void>;
  /** Revokes the tokens and erases the data of deleted accounts. Never rejects. */
  checkSessions(): Promise<void>;
  start(): Unsubscribe;
}

interface EndedSessionsDependencies {
  records: RecordStore;
  tokenStorage: TokenStorage;
  network: Network;
  createId(): string;
  createClient(token: string): ApiClient;
  isSignedIn(userId: string): boolean;
  eraseUserData(userId: string): Promise<void>;
}

export function createEndedSessions(dependencies: EndedSessionsDependencies): EndedSessions {
  const { network, records, tokenStorage } = dependencies;
  const enqueueTask = createTaskQueue();

  async function addSession(userId: string, token: string) {
    const tokenKey = `ended-session-${dependencies.createId()}`;
    await tokenStorage.writeToken(tokenKey, token);
    await records.write(RECORD_KEY_PREFIX + tokenKey, { userId, tokenKey });
  }

  async function removeSession(tokenKey: string) {
    await tokenStorage.removeToken(tokenKey);
    await records.remove(RECORD_KEY_PREFIX + tokenKey);
  }

  async function revokeToken(token: string): Promise<'revoked' | 'accountDeleted'> {
    try {
      await revokeSession(dependencies.createClient(token));
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) return 'accountDeleted';
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    return 'revoked';
  }

  async function checkSession({ userId, tokenKey }: EndedSessionRecord) {
    const token = await tokenStorage.readToken(tokenKey);
    if (token === null) return removeSession(tokenKey);

    const outcome = await revokeToken(token);
    if (dependencies.isSignedIn(userId)) {
      // The current session detects a deletion, and closes its services before erasing.
      await removeSession(tokenKey);
    } else if (outcome === 'accountDeleted') {
      await dependencies.eraseUserData(userId);
      await removeSession(tokenKey);
    }
  }

  function checkSessions(): Promise<void> {
    return enqueueTask(async () => {
      if (!network.store.getState().isOnline) return;
      for (const record of await records.readAll<EndedSessionRecord>(RECORD_KEY_PREFIX)) {
        await checkSession(record);
      }
    }).catch(reportUnlessApiError);
  }

  return {
    addSession,
    checkSessions,
    start() {
      void checkSessions();
      return network.addResumeListener(() => void checkSessions());
    },
  };
}
