import { waitFor } from '@testing-library/react-native';

import { createServices } from '@/lib/services/createServices';
import { storeArea } from '@test/builders/offlineAreaBuilders';
import { buildNewRoute } from '@test/builders/routeBuilders';
import { createFakePlatform, TEST_CONFIG } from '@test/fakes/createFakePlatform';
import { createTestContext, type TestContext } from '@test/support/createTestContext';

const countValidTokens = ({ fakeApi }: TestContext) => fakeApi.server.database.accountsByToken.size;

function hasStoredData({ platform, userId }: TestContext): boolean {
  const entries = [...platform.keyValueStorage.valueByKey, ...platform.files.textByPath];
  return JSON.stringify(entries).includes(userId);
}

async function createSignedOutContext({ isOnline = true } = {}) {
  const context = await createTestContext();
  await context.routes.createRoute(buildNewRoute());
  context.network.start();
  context.platform.setOnline(isOnline);
  await context.account.signOut();
  return context;
}

async function deleteAccountOnSecondDevice({ fakeApi }: TestContext) {
  const { account } = await createTestContext(createFakePlatform(fakeApi));
  await account.deleteAccount();
}

describe('the token of an offline sign-out', () => {
  it('opens no session at the next launch', async () => {
    const { platform } = await createSignedOutContext({ isOnline: false });

    expect(await createServices(platform, TEST_CONFIG).loadUserServices()).toBeNull();
  });

  it('is revoked when the connection returns', async () => {
    const context = await createSignedOutContext({ isOnline: false });
    context.endedSessions.start();
    await context.endedSessions.checkSessions();
    expect(countValidTokens(context)).toBe(1);

    context.platform.setOnline(true);

    await waitFor(() => expect(countValidTokens(context)).toBe(0));
  });

  it('is revoked at the next launch with a connection', async () => {
    const context = await createSignedOutContext({ isOnline: false });
    context.platform.setOnline(true);

    createServices(context.platform, TEST_CONFIG).endedSessions.start();

    await waitFor(() => expect(countValidTokens(context)).toBe(0));
  });

  it('is revoked after a first request failed', async () => {
    const context = await createSignedOutContext({ isOnline: false });
    context.platform.setOnline(true);
    context.fakeApi.failNextRequest('DELETE /auth/sessions/current', 'lostRequest');
    await context.endedSessions.checkSessions();

    await context.endedSessions.checkSessions();

    expect(countValidTokens(context)).toBe(0);
  });
});

describe('the data of a signed-out account', () => {
  it('stays while the account exists', async () => {
    const context = await createSignedOutContext();

    await context.endedSessions.checkSessions();

    await context.session.signIn(context.fakeApi.server.signIn('camille@lacet.test'));
    expect((await context.loadUserServices())?.routes.store.getState().routes).toHaveLength(1);
  });

  it.each(['requested', 'expired'] as const)(
    'is erased once the account is deleted, after a sign-out with reason %s',
    async (reason) => {
      const context = await createTestContext();
      await context.routes.createRoute(buildNewRoute());
      await context.session.signOut(reason);
      await context.endedSessions.checkSessions();
      await deleteAccountOnSecondDevice(context);

      await context.endedSessions.checkSessions();

      expect(hasStoredData(context)).toBe(false);
      expect(context.platform.tokenStorage.tokenByKey.size).toBe(0);
    },
  );

  it('is erased with its downloaded maps', async () => {
    const context = await createTestContext();
    await storeArea(context);
    await context.account.signOut();
    await deleteAccountOnSecondDevice(context);

    await context.endedSessions.checkSessions();

    expect(await context.platform.offlinePacks.listPackIds()).toEqual([]);
  });

  it('is erased without affecting the account that signed in since', async () => {
    const context = await createSignedOutContext();
    await context.session.signIn(context.fakeApi.server.signIn('alex@lacet.test'));
    await (await context.loadUserServices())?.routes.createRoute(buildNewRoute());
    await deleteAccountOnSecondDevice(context);

    await context.endedSessions.checkSessions();

    const { routes } = await createTestContext(context.platform);
    expect(hasStoredData(context)).toBe(false);
    expect(routes.store.getState().routes).toHaveLength(1);
  });
});

it('discards an ended session once its account signs in again', async () => {
  const { endedSessions, fakeApi, platform, session } = await createSignedOutContext();
  await session.signIn(fakeApi.server.signIn('camille@lacet.test'));

  await endedSessions.checkSessions();

  expect([...platform.tokenStorage.tokenByKey.values()]).toEqual([session.getToken()]);
});
