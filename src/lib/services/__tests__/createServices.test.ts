import { SESSION_TOKEN_KEY } from '@/lib/auth/session';
import { buildNewRoute } from '@test/builders/routeBuilders';
import type { RequestFailure } from '@test/fakeApi/createFakeApi';
import { createFakePlatform, TEST_CONFIG } from '@test/fakes/createFakePlatform';
import { createTestContext, type TestContext } from '@test/support/createTestContext';

import { createServices } from '../createServices';

/** Makes one request fail, and waits for the session change that it causes, if any. */
async function failRequest({ api, fakeApi, session }: TestContext, failure: RequestFailure) {
  fakeApi.failNextRequest('GET /account', failure);
  await expect(api.http.get('/account')).rejects.toThrow();
  await session.load();
}

async function switchAccount({ fakeApi, session }: TestContext) {
  await session.signOut('requested');
  await session.signIn(fakeApi.server.signIn('alex@lacet.test'));
}

describe('launch', () => {
  it('restores the session with no network', async () => {
    const { platform } = await createTestContext();
    platform.setOnline(false);
    const services = createServices(platform, TEST_CONFIG);

    await services.loadUserServices();

    expect(services.session.store.getState().status).toBe('signedIn');
  });

  it('keeps the session after a keychain read error', async () => {
    const { platform } = await createTestContext();
    jest.spyOn(platform.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('locked'));
    const services = createServices(platform, TEST_CONFIG);
    await expect(services.loadUserServices()).rejects.toThrow('locked');

    expect(await services.loadUserServices()).not.toBeNull();
  });

  it('ignores a token left in the keychain by an earlier installation', async () => {
    const platform = createFakePlatform();
    await platform.tokenStorage.writeToken(SESSION_TOKEN_KEY, 'stale-token');

    expect(await createServices(platform, TEST_CONFIG).loadUserServices()).toBeNull();
  });

  it('gives the screens and the background task the same services', async () => {
    const services = createServices((await createTestContext()).platform, TEST_CONFIG);

    const [first, second] = await Promise.all([
      services.loadUserServices(),
      services.loadUserServices(),
    ]);

    expect(first).toBe(second);
  });
});

describe('a failed request', () => {
  it.each([
    ['lostRequest', 'signedIn'],
    ['internal_error', 'signedIn'],
    ['unauthorized', 'signedOut'],
  ] as const)('with %s leaves the session %s', async (failure, expectedStatus) => {
    const context = await createTestContext();

    await failRequest(context, failure);

    expect(context.session.store.getState().status).toBe(expectedStatus);
  });

  it('with account_deleted erases the account from the device', async () => {
    const context = await createTestContext();
    await context.routes.createRoute(buildNewRoute());

    await failRequest(context, 'account_deleted');

    const { files, keyValueStorage, tokenStorage } = context.platform;
    expect(files.textByPath.size).toBe(0);
    expect(JSON.stringify([...keyValueStorage.valueByKey])).not.toContain(context.userId);
    expect(tokenStorage.tokenByKey.size).toBe(0);
  });
});

it.each(['requested', 'accountDeleted'] as const)(
  'removes temporary files at a sign-out with reason %s',
  async (reason) => {
    const { platform, session } = await createTestContext();
    platform.files.addExternalFile('picked.jpg', 'photo');

    await session.signOut(reason);

    expect(platform.files.externalBytesByUri.size).toBe(0);
  },
);

describe('a second account on the same phone', () => {
  it('sees none of the routes of the first', async () => {
    const context = await createTestContext();
    await context.routes.createRoute(buildNewRoute());

    await switchAccount(context);

    expect((await context.loadUserServices())?.routes.store.getState().routes).toEqual([]);
  });

  it('stays signed in when the token of the first is rejected late', async () => {
    const context = await createTestContext();
    context.fakeApi.server.database.revokeToken(context.session.getToken() ?? '');
    const response = context.fakeApi.holdNextResponse('GET /account');
    const request = context.api.http.get('/account');
    await response.requested;
    await switchAccount(context);

    response.release();
    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
    await context.session.load();

    expect(context.session.store.getState().status).toBe('signedIn');
  });
});
