import { act, fireEvent, screen } from '@testing-library/react-native';

import { drawRoute, openPlanner } from '@/components/planner/__tests__/plannerDriver';
import { NORTH_EAST, NORTH_WEST, SOUTH_WEST } from '@test/builders/planBuilders';
import { buildNewRoute } from '@test/builders/routeBuilders';
import type { FakeApi } from '@test/fakeApi/createFakeApi';
import { pressControl } from '@test/support/pressControl';
import { renderApp, renderSignedOutApp } from '@test/support/renderApp';

// The server's responses are those that docs/deployment.md lists under "Outages".

const MAX_RETRY_DELAY_MS = 60_000;
const POLL_INTERVAL_MS = 5_000;
const WORKER_ENDPOINTS = ['POST /snap', 'POST /elevations'];

jest.useFakeTimers();

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Makes `endpoints` answer 503, and returns a function that ends the outage. */
function startOutage(fakeApi: FakeApi, endpoints: string[]): () => void {
  const cleanups = endpoints.map((endpoint) =>
    fakeApi.failRequests(endpoint, 'service_unavailable'),
  );
  return () => cleanups.forEach((cleanup) => cleanup());
}

describe('without PostgreSQL', () => {
  async function saveRouteDuringOutage() {
    const context = await renderApp();
    const { fakeApi, routes } = context;
    const endOutage = startOutage(fakeApi, Object.keys(fakeApi.server.endpoints));
    await act(() => routes.createRoute(buildNewRoute({ name: 'Lac Noir' })));
    await advanceTime(MAX_RETRY_DELAY_MS);
    return { ...context, endOutage };
  }

  it('says that a saved route is pending', async () => {
    await saveRouteDuringOutage();

    expect(screen.getByText('Connexion impossible · 1 modification en attente')).toBeOnTheScreen();
  });

  it('uploads the route and removes the notice afterwards', async () => {
    const { endOutage, fakeApi, userId } = await saveRouteDuringOutage();

    endOutage();
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(fakeApi.server.listRoutes(userId)).toMatchObject([{ name: 'Lac Noir' }]);
    expect(screen.queryByText(/Connexion impossible/)).not.toBeOnTheScreen();
  });
});

describe('without Redis', () => {
  it('receives the routes of another device, with no notice', async () => {
    const { fakeApi, userId } = await renderApp();
    await act(async () => fakeApi.setStreamBlocked(true));

    fakeApi.server.addRoute(userId, { name: 'Lac Noir' });
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Lac Noir')).toBeOnTheScreen();
    expect(screen.queryByText(/Connexion impossible/)).not.toBeOnTheScreen();
  });
});

describe('without the worker or Redis', () => {
  async function drawLegDuringOutage() {
    const { fakeApi } = await openPlanner();
    const endOutage = startOutage(fakeApi, WORKER_ENDPOINTS);
    await drawRoute([SOUTH_WEST, NORTH_EAST]);
    return endOutage;
  }

  it('keeps the leg straight, with no climb, and says so', async () => {
    await drawLegDuringOutage();

    expect(screen.getByText(/reste en ligne droite/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Montée —')).toBeOnTheScreen();
  });

  it('computes the climb and removes the notice at the next leg afterwards', async () => {
    const endOutage = await drawLegDuringOutage();

    endOutage();
    await drawRoute([NORTH_WEST]);

    expect(screen.getByLabelText(/^Montée \d+/)).toBeOnTheScreen();
    expect(screen.queryByText(/reste en ligne droite/)).not.toBeOnTheScreen();
  });
});

describe.each([
  ['SMTP', 'email_delivery_failed', /L’e-mail n’a pas pu partir/],
  ['PostgreSQL or Redis', 'service_unavailable', /momentanément indisponible/],
] as const)('sign-in without %s', (_dependency, errorCode, expectedText) => {
  async function requestCodeDuringOutage() {
    const { fakeApi } = await renderSignedOutApp();
    fakeApi.failNextRequest('POST /auth/email-codes', errorCode);
    fireEvent.changeText(screen.getByLabelText('Votre adresse e-mail'), 'camille@example.com');
    await pressControl('Recevoir un code');
    return screen.findByRole('alert');
  }

  it('gives the cause', async () => {
    expect(await requestCodeDuringOutage()).toHaveTextContent(expectedText);
  });

  it('sends a code to the same address afterwards', async () => {
    await requestCodeDuringOutage();

    await pressControl('Recevoir un code');

    expect(await screen.findByText('camille@example.com')).toBeOnTheScreen();
  });
});
