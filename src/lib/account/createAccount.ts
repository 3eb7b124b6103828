import { hasErrorCode, reportUnlessApiError } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { User } from '@/lib/auth/session';
import { reportError } from '@/lib/errors/reportError';
import type { Units } from '@/lib/format/units';
import type { UserContext } from '@/lib/services/types';

import { deleteUser, fetchUser, patchUser } from './accountApi';

const PENDING_CHANGES_KEY = 'account/pendingChanges';

type AccountChanges = Schema<'AccountUpdate'>;

type AccountDependencies = Pick<
  UserContext,
  'api' | 'endedSessions' | 'network' | 'preferences' | 'session' | 'storage' | 'userId'
>;

/** Keeps the session's user and the units preference synchronized with the server. */
export function createAccount(dependencies: AccountDependencies) {
  const { api, endedSessions, network, preferences, session, storage, userId } = dependencies;
  const enqueueTask = createTaskQueue();
  /** Made on this device and not yet accepted by the server. */
  let pendingChanges: AccountChanges | null = null;

  async function applyUser(user: User): Promise<void> {
    await session.updateUser({ ...user, ...pendingChanges });
    const units = getSessionUser()?.units;
    if (units && units !== preferences.store.getState().units) await preferences.update({ units });
  }

  function getSessionUser(): User | null {
    const state = session.store.getState();
    return state.status === 'signedIn' && state.user.id === userId ? state.user : null;
  }

  async function applyPendingChanges(): Promise<void> {
    const user = getSessionUser();
    if (user) await applyUser(user);
  }

  async function addPendingChanges(changes: AccountChanges): Promise<void> {
    pendingChanges = { ...pendingChanges, ...changes };
    await storage.records.write(PENDING_CHANGES_KEY, pendingChanges);
    await applyPendingChanges();
  }

  /** Keeps the changes if more were added since `sentChanges` was sent. */
  async function clearPendingChanges(sentChanges: AccountChanges | null): Promise<void> {
    if (sentChanges === null || sentChanges !== pendingChanges) return;
    pendingChanges = null;
    await storage.records.remove(PENDING_CHANGES_KEY);
  }

  async function sendChanges(changes: AccountChanges = {}): Promise<void> {
    const sentChanges = pendingChanges;
    const user = await patchUser(api, { ...sentChanges, ...changes });
    await clearPendingChanges(sentChanges);
    await applyUser(user);
  }

  async function syncUser(): Promise<void> {
    if (!network.store.getState().isOnline) return;
    const sentChanges = pendingChanges;
    try {
      if (sentChanges) return await sendChanges();
    } catch (error) {
      if (!hasErrorCode(error, 'validation_failed')) throw error;
      // They would be refused again with every later change.
      await clearPendingChanges(sentChanges);
    }
    await applyUser(await fetchUser(api));
  }

  /** Never rejects: the next reconnection or return to the foreground tries again. */
  function refreshUser(): Promise<void> {
    return enqueueTask(syncUser).catch(reportUnlessApiError);
  }

  return {
    refreshUser,

    async load(): Promise<void> {
      pendingChanges = await storage.records.read<AccountChanges>(PENDING_CHANGES_KEY);
    },

    start(): () => void {
      applyPendingChanges().then(refreshUser, reportError);
      return network.addResumeListener(() => void refreshUser());
    },

    /** Takes effect on this device at once, online or not. */
    async setUnits(units: Units): Promise<void> {
      await addPendingChanges({ units });
      await refreshUser();
    },

    /** Offline, the changes take effect on this device and are sent at the next connection. */
    updateProfile(changes: Omit<AccountChanges, 'units'>): Promise<void> {
      return network.store.getState().isOnline
        ? enqueueTask(() => sendChanges(changes))
        : addPendingChanges(changes);
    },

    /** Works offline too: the token is then revoked at the next connection. */
    async signOut(): Promise<void> {
      await session.signOut('requested');
      await endedSessions.checkSessions();
    },

    async deleteAccount(): Promise<void> {
      await deleteUser(api);
      await session.signOut('accountDeleted');
    },
  };
}
