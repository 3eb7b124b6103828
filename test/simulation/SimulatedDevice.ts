import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/lib/api/client';
import type { Credentials } from '@/lib/auth/session';
import { createMediaLibrary, type MediaLibrary } from '@/lib/media/mediaLibrary';
import type { NewRoute, RouteUpdate } from '@/lib/routes/routeEdits';
import { createRouteLibrary, type RouteLibrary } from '@/lib/routes/routeLibrary';
import { RouteNotFoundError, type RouteRecord } from '@/lib/routes/routeRecord';
import { createUserStorage, type UserStorage } from '@/lib/storage/userStorage';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/syncEngine';
import { buildNewRoute } from '@test/builders/routeBuilders';
import { createFakeApi, type FakeApi } from '@test/fakeApi/createFakeApi';
import { createFakeServer, type FakeServer } from '@test/fakeApi/createFakeServer';
import { fakeUploader } from '@test/fakes/fakeDevice';

import { SimulatedDisk } from './SimulatedDisk';

/** Shared by all devices, and advanced by each reading, so that no two edits tie. */
let trueTimeMs = Date.parse('2027-01-01T08:00:00Z');

/** One phone's routes, media and sync engine. It syncs only when a test calls `sync`. */
export class SimulatedDevice {
  readonly disk = new SimulatedDisk();
  readonly fakeApi: FakeApi;
  readonly storage: UserStorage;
  credentials: Credentials;
  clockOffsetMs = 0;
  routes: RouteLibrary;
  media: MediaLibrary;
  engine: SyncEngine;

  constructor(readonly server: FakeServer = createFakeServer()) {
    this.fakeApi = createFakeApi(server);
    this.credentials = server.signIn('camille@example.com');
    this.storage = createUserStorage(this.disk, this.credentials.user.id);
    ({ routes: this.routes, media: this.media, engine: this.engine } = this.createServices());
  }

  /** Keeps only what is on the disk. */
  async restart(): Promise<void> {
    this.disk.remainingWriteCount = Infinity;
    Object.assign(this, this.createServices());
    await Promise.all([this.routes.load(), this.media.load(), this.engine.load()]);
  }

  sync(): Promise<void> {
    return this.engine.runSync();
  }

  listRoutes(): RouteRecord[] {
    return this.routes.store.getState().routes;
  }

  listRouteNames(): string[] {
    return this.listRoutes()
      .map((route) => route.name)
      .sort();
  }

  getRoute(routeId: string): RouteRecord {
    const record = this.routes.getRoute(routeId);
    if (!record) throw new RouteNotFoundError(routeId);
    return record;
  }

  createRoute(overrides?: Partial<NewRoute>): Promise<RouteRecord> {
    return this.routes.createRoute(buildNewRoute(overrides));
  }

  editRoute(routeId: string, changes: RouteUpdate): Promise<RouteRecord> {
    return this.routes.updateRoute(this.getRoute(routeId), changes);
  }

  importFile(format: 'photo' | 'gpx' = 'photo'): Promise<string> {
    return this.media.importFile(this.disk.files.addExternalFile(format, 'content'), format);
  }

  private createServices() {
    const context = {
      api: createApiClient({
        baseUrl: 'https://api.lacet.test',
        adapter: this.fakeApi.httpAdapter,
        getToken: () => this.credentials.token,
        getLanguage: () => 'en',
        onTokenRejected: () => undefined,
      }),
      storage: this.storage,
      platform: { uploader: fakeUploader },
      createId: randomUUID,
      getNowMs: () => (trueTimeMs += 1000) + this.clockOffsetMs,
    };
    const routes = createRouteLibrary(context);
    const media = createMediaLibrary({ ...context, routes });
    return { routes, media, engine: createSyncEngine({ ...context, routes, media }) };
  }
}

export async function syncInOrder(...devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Two devices of one account, which both hold one synced route. */
export async function createSyncedDevices(overrides?: Partial<NewRoute>) {
  const phone = new SimulatedDevice();
  const tablet = new SimulatedDevice(phone.server);
  const { id: routeId } = await phone.createRoute({ name: 'Original', ...overrides });
  await syncInOrder(phone, tablet, phone);
  return { phone, tablet, server: phone.server, routeId };
}
