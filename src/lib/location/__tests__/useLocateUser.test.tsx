import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/lib/services/context';
import { createServices } from '@/lib/services/createServices';
import { TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { createFakePlatform, TEST_CONFIG } from '@test/fakes/createFakePlatform';
import type { FakeLocation } from '@test/fakes/FakeLocation';
import { createDeferred } from '@test/support/createDeferred';

import { useLocateUser } from '../useLocateUser';

jest.useFakeTimers();

async function locateUserWith(locationOverrides: Partial<FakeLocation>) {
  const platform = createFakePlatform();
  Object.assign(platform.location, locationOverrides);
  const services = createServices(platform, TEST_CONFIG);
  const { result } = renderHook(useLocateUser, {
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  return act(async () => {
    const pendingResult = result.current.locateUser();
    await jest.runAllTimersAsync();
    return pendingResult;
  });
}

it.each(['undetermined', 'approximate'] as const)(
  'locates the user when access is %s',
  async (access) => {
    expect(await locateUserWith({ access })).toEqual({
      status: 'located',
      coordinate: TRACK_ORIGIN,
    });
  },
);

it.each([
  ['denied', 'Autorisez Lacet'],
  ['servicesOff', 'Activez la localisation'],
] as const)('says what to do when access is %s', async (access, expectedText) => {
  expect(await locateUserWith({ access })).toEqual({
    status: 'failed',
    message: expect.stringContaining(expectedText),
  });
});

it('fails when no fix arrives before the timeout', async () => {
  const result = await locateUserWith({ getCurrentFix: () => createDeferred<never>().promise });

  expect(result).toEqual({ status: 'failed', message: expect.stringContaining('introuvable') });
});
