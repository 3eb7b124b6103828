import { setImmediate } from 'node:timers/promises';

import { act, screen } from '@testing-library/react-native';

import type { Coordinate } from '@/lib/routes/types';
import { NORTH_EAST, NORTH_WEST, SOUTH_WEST } from '@test/builders/planBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';
import { pressMap } from '@test/fakes/fakeMap';
import { createTestContext, type TestContext } from '@test/support/createTestContext';
import { renderApp } from '@test/support/renderApp';

export async function openPlanner({
  query = '',
  context,
}: { query?: string; context?: TestContext } = {}) {
  const testContext = context ?? (await createTestContext());
  await testContext.mapPosition.saveCamera({
    center: buildCoordinate({ eastM: 500, northM: 500 }),
    zoom: 13,
  });
  await renderApp({ url: `/planner${query}`, context: testContext });
  await screen.findByRole('switch', { name: 'Suivre les sentiers' });
  return testContext;
}

/** Lets the fake API's responses and the draft's writes complete. */
export async function flushRequests(): Promise<void> {
  await act(() => setImmediate());
}

export async function drawRoute(
  coordinates: Coordinate[] = [SOUTH_WEST, NORTH_WEST, NORTH_EAST],
): Promise<void> {
  coordinates.forEach(pressMap);
  await flushRequests();
}

export function expectWaypointCount(waypointCount: number): void {
  expect(
    screen.getByRole('button', { name: new RegExp(`^${waypointCount} points?$`) }),
  ).toBeOnTheScreen();
}
