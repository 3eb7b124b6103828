import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestContext } from '@test/support/createTestContext';

import { requestBackgroundPermissions } from '../backgroundPermissions';

it('resolves only once the user is back from the Settings page', async () => {
  const context = await createTestContext();
  const onResolved = jest.fn();
  context.platform.appLifecycle.setInForeground(false);
  const request = requestBackgroundPermissions(context, 'Alertes').then(onResolved);
  await flushPromises();
  expect(onResolved).not.toHaveBeenCalled();

  context.platform.appLifecycle.setInForeground(true);
  await request;

  expect(onResolved).toHaveBeenCalled();
});

it('resolves when the background prompt fails', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.platform.location, 'requestBackgroundAccess')
    .mockRejectedValue(new Error('no activity'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  await expect(requestBackgroundPermissions(context, 'Alertes')).resolves.toBeUndefined();
});
