import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Schema } from '@/lib/api/schema';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { RecordStore } from '@/lib/storage/recordStore';
import type { TokenStorage } from '@/platform/device';

const USER_KEY = 'user';
export const SESSION_TOKEN_KEY = 'session-token';

export type User = Schema<'User'>;
export type Credentials = Schema<'Session'>;
export type SignOutReason = 'requested' | 'expired' | 'accountDeleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason: SignOutReason | null }
  | { status: 'signedIn'; user: User; token: string };

export interface Session {
  store: StoreApi<SessionState>;
  /** Restores the stored session without the network. Rejects, and can be repeated, on a read error. */
  load(): Promise<void>;
  getToken(): string | null;
  signIn(credentials: Credentials): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Ends the session on this device only; `EndedSessions` revokes its token. */
  signOut(reason: SignOutReason): Promise<void>;
}

interface SessionDependencies {
  records: RecordStore;
  tokenStorage: TokenStorage;
  onOpen(credentials: Credentials): Promise<void>;
  onClose(credentials: Credentials, reason: SignOutReason): Promise<void>;
}

export function createSession(dependencies: SessionDependencies): Session {
  const { records, tokenStorage } = dependencies;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const enqueueTask = createTaskQueue();

  async function openSession(credentials: Credentials) {
    await dependencies.onOpen(credentials);
    store.setState({ status: 'signedIn', ...credentials }, true);
  }

  async function restoreSession() {
    if (store.getState().status !== 'loading') return;
    // The iOS keychain survives a reinstall, so a token counts only beside its user record.
    const user = await records.read<User>(USER_KEY);
    const token = user && (await tokenStorage.readToken(SESSION_TOKEN_KEY));
    if (user && token) {
      await openSession({ user, token });
    } else {
      store.setState({ status: 'signedOut', reason: null }, true);
    }
  }

  async function signIn(credentials: Credentials) {
    // In this order, a kill never pairs the new token with another account's record.
    await records.remove(USER_KEY);
    await tokenStorage.writeToken(SESSION_TOKEN_KEY, credentials.token);
    await records.write(USER_KEY, credentials.user);
    await openSession(credentials);
  }

  async function updateUser(user: User) {
    const state = store.getState();
    if (state.status !== 'signedIn' || state.user.id !== user.id) return;
    await records.write(USER_KEY, user);
    store.setState({ ...state, user }, true);
  }

  async function signOut(reason: SignOutReason) {
    const state = store.getState();
    if (state.status !== 'signedIn') return;
    store.setState({ status: 'signedOut', reason }, true);
    // The token goes last: after a kill, the server rejects it again and the erasure resumes.
    await dependencies.onClose(state, reason);
    await records.remove(USER_KEY);
    await tokenStorage.removeToken(SESSION_TOKEN_KEY);
  }

  return {
    store,
    getToken() {
      const state = store.getState();
      return state.status === 'signedIn' ? state.token : null;
    },
    load: () => enqueueTask(restoreSession),
    signIn: (credentials) => enqueueTask(() => signIn(credentials)),
    updateUser: (user) => enqueueTask(() => updateUser(user)),
    signOut: (reason) => enqueueTask(() => signOut(reason)),
  };
}
