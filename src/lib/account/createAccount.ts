import { reportUnlessApiError } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/schema';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import { reportError } from '@/lib/errors/reportError';
import type { Units } from '@/lib/format/units';
import type { UserContext } from '@/lib/services/types';

import { deleteUser, fetchUser, patchUser } from './accountApi';

const PENDING_UNITS_KEY = 'account/pendingUnits';

type AccountDependencies = Pick<
  UserContext,
  'api' | 'endedSessions' | 'network' | 'preferences' | 'session' | 'storage' | 'userId'
>;

/** Keeps the session's user and the units preference synchronized with the server. */
export function createAccount(dependencies: AccountDependencies) {
  const { api, endedSessions, network, preferences, session, storage, userId } = dependencies;
  const enqueueTask = createTaskQueue();
  /** Chosen on this device and not yet accepted by the server. */
  let pendingUnits: Units | null = null;

  async function applyUnits(): Promise<void> {
    const state = session.store.getState();
    if (state.status !== 'signedIn' || state.user.id !== userId) return;
    const units = pendingUnits ?? state.user.units;
    if (units !== preferences.store.getState().units) await preferences.update({ units });
  }

  async function syncUser(): Promise<void> {
    if (!network.store.getState().isOnline) return;
    const sentUnits = pendingUnits;
    await session.updateUser(
      await (sentUnits ? patchUser(api, { units: sentUnits }) : fetchUser(api)),
    );
    if (sentUnits && pendingUnits === sentUnits) {
      pendingUnits = null;
      await storage.records.remove(PENDING_UNITS_KEY);
    }
    await applyUnits();
  }

  /** Never rejects: the next reconnection or return to the foreground tries again. */
  function refreshUser(): Promise<void> {
    return enqueueTask(syncUser).catch(reportUnlessApiError);
  }

  return {
    refreshUser,

    async load(): Promise<void> {
      pendingUnits = await storage.records.read<Units>(PENDING_UNITS_KEY);
    },

    start(): () => void {
      applyUnits().then(refreshUser, reportError);
      return network.addResumeListener(() => void refreshUser());
    },

    /** Takes effect on this device at once, online or not. */
    async setUnits(units: Units): Promise<void> {
      pendingUnits = units;
      await storage.records.write(PENDING_UNITS_KEY, units);
      await applyUnits();
      await refreshUser();
    },

    updateProfile: (changes: Omit<Schema<'AccountUpdate'>, 'units'>) =>
      enqueueTask(async () => session.updateUser(await patchUser(api, changes))),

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
