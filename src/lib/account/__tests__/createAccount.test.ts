import { waitFor } from '@testing-library/react-native';

import { createTestContext, type TestContext } from '@test/support/createTestContext';

import { fetchUser, patchUser } from '../accountApi';

const getUnits = (context: TestContext) => context.preferences.store.getState().units;

async function chooseImperialOffline() {
  const context = await createTestContext();
  context.network.start();
  context.platform.setOnline(false);
  await context.account.setUnits('imperial');
  return context;
}

describe('units', () => {
  it('apply at once offline', async () => {
    expect(getUnits(await chooseImperialOffline())).toBe('imperial');
  });

  it('are uploaded when the connection returns', async () => {
    const { account, api, platform } = await chooseImperialOffline();
    account.start();

    platform.setOnline(true);

    await waitFor(async () => expect((await fetchUser(api)).units).toBe('imperial'));
  });

  it('stay pending across a restart', async () => {
    const { platform } = await chooseImperialOffline();
    platform.setOnline(true);
    const { account, api } = await createTestContext(platform);

    await account.refreshUser();

    expect((await fetchUser(api)).units).toBe('imperial');
  });

  it('follow another device on return to the foreground', async () => {
    const context = await createTestContext();
    context.account.start();
    await waitFor(() => expect(context.fakeApi.listRequests('GET /account')).toHaveLength(1));
    await patchUser(context.api, { units: 'imperial' });

    context.platform.appLifecycle.setInForeground(true);

    await waitFor(() => expect(getUnits(context)).toBe('imperial'));
  });

  it('keep a choice made while an earlier one is being uploaded', async () => {
    const { account, api, fakeApi } = await createTestContext();
    const heldResponse = fakeApi.holdNextResponse('PATCH /account');
    const firstChange = account.setUnits('imperial');
    await heldResponse.requested;

    const secondChange = account.setUnits('metric');
    heldResponse.release();
    await Promise.all([firstChange, secondChange]);

    expect((await fetchUser(api)).units).toBe('metric');
  });
});

describe('a display name chosen offline', () => {
  async function chooseNameOffline() {
    const context = await chooseImperialOffline();
    await context.account.updateProfile({ displayName: 'Dominique' });
    context.platform.setOnline(true);
    return context;
  }

  it('applies at once', async () => {
    const { session } = await chooseNameOffline();

    expect(session.store.getState()).toMatchObject({ user: { displayName: 'Dominique' } });
  });

  it('is uploaded after a restart, with the other pending changes', async () => {
    const { account, api } = await createTestContext((await chooseNameOffline()).platform);

    await account.refreshUser();

    expect(await fetchUser(api)).toMatchObject({ displayName: 'Dominique', units: 'imperial' });
  });

  it('does not overwrite a name saved online since', async () => {
    const { account, api } = await chooseNameOffline();
    await account.updateProfile({ displayName: 'Alex' });

    await account.refreshUser();

    expect((await fetchUser(api)).displayName).toBe('Alex');
  });

  it('reverts when the server refuses it', async () => {
    const { account, fakeApi, session } = await chooseNameOffline();
    fakeApi.failNextRequest('PATCH /account', 'validation_failed');

    await account.refreshUser();

    expect(session.store.getState()).toMatchObject({ user: { displayName: 'Camille' } });
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { account, fakeApi } = await createTestContext();

    await account.signOut();

    expect(fakeApi.server.database.accountsByToken.size).toBe(0);
  });

  it('removes the token even if the ended session cannot be stored', async () => {
    const { account, platform } = await createTestContext();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(platform.tokenStorage, 'writeToken').mockRejectedValue(new Error('disk full'));

    await account.signOut();

    expect(platform.tokenStorage.tokenByKey.size).toBe(0);
  });
});
