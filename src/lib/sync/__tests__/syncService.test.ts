import { buildNewRoute } from '@test/builders/routeBuilders';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestContext, type TestContext } from '@test/support/createTestContext';

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const countPulls = ({ fakeApi }: TestContext) => fakeApi.listRequests('GET /routes').length;

async function startSync({ isStreamBlocked = false } = {}) {
  const context = await createTestContext();
  context.fakeApi.setStreamBlocked(isStreamBlocked);
  context.network.start();
  const stopSync = context.sync.start();
  await advanceTime();
  return { ...context, stopSync, server: context.fakeApi.server };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('with the stream up', () => {
  it('uploads an edit at once', async () => {
    const { routes } = await startSync();

    const { id } = await routes.createRoute(buildNewRoute());
    await advanceTime();

    expect(routes.getRoute(id)?.syncState).toBe('synced');
  });

  it('pulls when the server announces a change', async () => {
    const { routes, server, userId } = await startSync();

    const { id } = server.addRoute(userId);
    await advanceTime();

    expect(routes.getRoute(id)).toBeDefined();
  });

  it('does not poll while heartbeats arrive', async () => {
    const context = await startSync();
    const initialPullCount = countPulls(context);

    for (let heartbeatIndex = 0; heartbeatIndex < 4; heartbeatIndex++) {
      await advanceTime(15_000);
      context.fakeApi.sendHeartbeat();
    }

    expect(countPulls(context)).toBe(initialPullCount);
  });

  it('closes a stream that misses its heartbeats', async () => {
    const { fakeApi } = await startSync();

    await advanceTime(35_000);

    expect(fakeApi.countOpenStreams()).toBe(0);
  });
});

describe('with the stream down', () => {
  it('polls every 5 s', async () => {
    const context = await startSync();
    context.fakeApi.setStreamBlocked(true);
    await advanceTime();
    const initialPullCount = countPulls(context);

    await advanceTime(15_000);

    expect(countPulls(context) - initialPullCount).toBe(3);
  });

  it('reopens the stream when it is available again', async () => {
    const { fakeApi } = await startSync({ isStreamBlocked: true });

    fakeApi.setStreamBlocked(false);
    await advanceTime(2_000);

    expect(fakeApi.countOpenStreams()).toBe(1);
  });
});

describe('failures', () => {
  it('times out a request after 15 s', async () => {
    const { fakeApi, sync } = await startSync();
    fakeApi.setLatencyMs(20_000);

    void sync.syncNow();
    await advanceTime(15_000);

    expect(sync.store.getState()).toMatchObject({ isSyncing: false, failure: 'server' });
  });

  it('retries after 2, 4 and 8 s', async () => {
    const { fakeApi, routes } = await startSync();
    fakeApi.failRequests('PUT /routes/:id', 'internal_error');

    await routes.createRoute(buildNewRoute());
    await advanceTime(14_000);

    expect(fakeApi.listRequests('PUT /routes/:id')).toHaveLength(4);
  });

  it('keeps the user signed in after a server error', async () => {
    const { fakeApi, session, sync } = await startSync();
    fakeApi.failRequests('GET /routes', 'internal_error');

    await sync.syncNow();
    await advanceTime();

    expect(session.store.getState().status).toBe('signedIn');
  });
});

describe('network and foreground', () => {
  it('uploads offline edits when the network returns', async () => {
    const { platform, routes } = await startSync();
    platform.setOnline(false);
    const { id } = await routes.createRoute(buildNewRoute());

    platform.setOnline(true);
    await advanceTime();

    expect(routes.getRoute(id)?.syncState).toBe('synced');
  });

  it.each<[string, (context: Awaited<ReturnType<typeof startSync>>) => void]>([
    ['offline', ({ platform }) => platform.connectivity.setOnline(false)],
    ['in the background', ({ platform }) => platform.appLifecycle.setInForeground(false)],
    ['stopped', ({ stopSync }) => stopSync()],
  ])('holds no stream and no timer while %s', async (_state, enterState) => {
    const context = await startSync();

    enterState(context);
    await advanceTime();

    expect(context.fakeApi.countOpenStreams()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('pulls on return to the foreground', async () => {
    const { platform, routes, server, userId } = await startSync();
    platform.appLifecycle.setInForeground(false);
    const { id } = server.addRoute(userId);

    platform.appLifecycle.setInForeground(true);
    await advanceTime();

    expect(routes.getRoute(id)).toBeDefined();
  });
});

describe('sessions', () => {
  it('signs out when a revoked token ends the stream', async () => {
    const { server, session } = await startSync();

    server.database.revokeToken(session.getToken() ?? '');
    await advanceTime();

    expect(session.store.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
  });

  it('uploads the edits that a 401 left pending at the next sign-in', async () => {
    const { fakeApi, platform, routes, session, sync } = await createTestContext();
    const { id } = await routes.createRoute(buildNewRoute({ name: 'Pending' }));
    fakeApi.server.database.revokeToken(session.getToken() ?? '');
    await sync.syncNow();
    await advanceTime();

    await (await createTestContext(platform)).sync.syncNow();

    expect(fakeApi.server.getRoute(id).name).toBe('Pending');
  });

  it('neither shows nor uploads the routes of the previous account', async () => {
    const platform = createFakePlatform();
    const { routes, session } = await createTestContext(platform);
    await routes.createRoute(buildNewRoute());
    await session.signOut('requested');

    await session.signIn(platform.fakeApi.server.signIn('dominique@lacet.test'));
    const secondAccount = await createTestContext(platform);
    await secondAccount.sync.syncNow();

    expect(secondAccount.routes.store.getState().routes).toEqual([]);
    expect(platform.fakeApi.listRequests('PUT /routes/:id')).toEqual([]);
  });
});
