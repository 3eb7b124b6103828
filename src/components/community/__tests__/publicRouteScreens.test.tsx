import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { publishRoute } from '@test/builders/communityBuilders';
import { buildCoordinate } from '@test/builders/trackBuilders';
import { FAKE_EMAIL_CODE } from '@test/fakeApi/authEndpoints';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { receiveUrl } from '@test/support/receiveUrl';
import { renderApp, renderSignedOutApp } from '@test/support/renderApp';

jest.useFakeTimers();

const COPY_LABEL = 'Copier dans mes parcours';

let platform: ReturnType<typeof createFakePlatform>;
let route: ReturnType<typeof publishRoute>;

beforeEach(() => {
  platform = createFakePlatform();
  route = publishRoute(platform.fakeApi.server, { name: 'Lac Noir', photoKeys: ['photo'] });
});

const openSignedIn = async (url: string) =>
  renderApp({ context: await createTestContext(platform), url });
const openCommunityRoute = () => openSignedIn(`/community/${route.id}`);
const openLinkSignedOut = () => renderSignedOutApp({ platform, url: `/s/${route.shareToken}` });
const findButton = (name: string) => screen.findByRole('button', { name });
const findRouteName = () => screen.findByRole('heading', { name: 'Lac Noir' });

describe('a community route', () => {
  it('names its author and its distance from the searched place', async () => {
    const context = await createTestContext(platform);
    const center = buildCoordinate({ eastM: 200 });
    await context.searchPlace.savePlace({ type: 'named', name: 'Valcroze', center });

    await renderApp({ context, url: `/community/${route.id}` });

    expect(await screen.findByText('Dominique')).toBeOnTheScreen();
    expect(screen.getByText(/à 200\sm de Valcroze/)).toBeOnTheScreen();
  });

  it('is copied as a private route with its source and without media', async () => {
    const { routes } = await openCommunityRoute();

    await pressControl(COPY_LABEL);

    await findButton('Ouvrir ma copie');
    expect(routes.store.getState().routes).toMatchObject([
      { visibility: 'private', sourceRouteId: route.id, photoKeys: [], fileKey: null },
    ]);
  });

  it('is copied once on a double tap', async () => {
    const { routes } = await openCommunityRoute();
    const button = await findButton(COPY_LABEL);

    fireEvent.press(button);
    fireEvent.press(button);

    await findButton('Ouvrir ma copie');
    expect(routes.store.getState().routes).toHaveLength(1);
  });

  it.each([
    ['Suivre', 'Démarrer la sortie'],
    ['Télécharger', 'Télécharger autour du parcours'],
  ])('is copied before %s', async (actionName, nextScreenText) => {
    const { routes } = await openCommunityRoute();

    await pressControl(actionName);

    await screen.findByText(nextScreenText);
    expect(routes.store.getState().routes).toMatchObject([{ sourceRouteId: route.id }]);
  });

  it('reuses a copy that has been synced', async () => {
    const { routes, sync } = await openCommunityRoute();
    await pressControl(COPY_LABEL);
    await act(() => sync.syncNow());

    await pressControl('Télécharger');

    await screen.findByText('Télécharger autour du parcours');
    expect(routes.store.getState().routes).toHaveLength(1);
  });

  it('is edited as a copy', async () => {
    await openCommunityRoute();

    await pressControl('Modifier');

    expect(await findButton('Enregistrer une copie')).toBeOnTheScreen();
  });

  it('is unavailable once it is private', async () => {
    platform.fakeApi.server.updateRoute(route.id, { visibility: 'private' });

    await openCommunityRoute();

    expect(await screen.findByText('Parcours indisponible')).toBeOnTheScreen();
  });
});

describe('a link, signed in', () => {
  it('can be edited as a copy although the route is not public', async () => {
    platform.fakeApi.server.updateRoute(route.id, { visibility: 'link' });
    await openSignedIn(`/s/${route.shareToken}`);

    await pressControl('Modifier');

    expect(await findButton('Enregistrer une copie')).toBeOnTheScreen();
  });

  it('goes back to My Routes when it launched the app', async () => {
    await openSignedIn(`/s/${route.shareToken}`);
    await findRouteName();

    await pressControl('Retour');

    expect(await screen.findByRole('heading', { name: 'Mes parcours' })).toBeOnTheScreen();
  });

  it('opens the editable detail of the user’s own route', async () => {
    const context = await createTestContext(platform);
    const { shareToken } = platform.fakeApi.server.addRoute(context.userId, { visibility: 'link' });

    await renderApp({ context, url: `/s/${shareToken}` });

    expect(await findButton('Partager')).toBeOnTheScreen();
  });
});

describe('a link received while the app is open', () => {
  async function receiveLinkOnProfile(urlPrefix = 'lacet://') {
    await openSignedIn('/profile');
    await receiveUrl(`${urlPrefix}s/${route.shareToken}`);
  }

  it.each(['lacet://', 'https://api.lacet.test/'])('opens from %s', async (urlPrefix) => {
    await receiveLinkOnProfile(urlPrefix);

    expect(await findRouteName()).toBeOnTheScreen();
  });

  it('goes back through each screen to the one that it covered', async () => {
    await receiveLinkOnProfile();
    await pressControl('Télécharger');
    await screen.findByText('Télécharger autour du parcours');

    await pressControl('Retour');
    await findButton('Ouvrir ma copie');
    await pressControl('Retour');

    expect(await screen.findByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
  });
});

describe('a link, signed out', () => {
  it('shows the map picture and the photos', async () => {
    await openLinkSignedOut();

    expect(await screen.findByLabelText('Carte du parcours')).toBeOnTheScreen();
    expect(await findButton('Photo 1 sur 1')).toBeOnTheScreen();
  });

  it('exports a GPX file', async () => {
    await openLinkSignedOut();

    await pressControl('Exporter le fichier GPX');

    await waitFor(() =>
      expect(platform.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Lac-Noir.gpx' }]),
    );
  });

  it('is shown again when the user backs out of sign-in', async () => {
    await openLinkSignedOut();
    await pressControl('Se connecter');

    await pressControl('Retour');

    expect(await findRouteName()).toBeOnTheScreen();
  });

  it('is shown again after sign-in', async () => {
    await openLinkSignedOut();

    await pressControl('Se connecter');
    fireEvent.changeText(await screen.findByLabelText('Votre adresse e-mail'), 'lou@example.com');
    await pressControl('Recevoir un code');
    fireEvent.changeText(await screen.findByLabelText(/Code à 6/), FAKE_EMAIL_CODE);

    expect(await findButton(COPY_LABEL)).toBeOnTheScreen();
  });

  it.each(['route_not_available', 'not_found', 'bad_request', 'validation_failed'] as const)(
    'is unavailable after %s',
    async (errorCode) => {
      platform.fakeApi.failNextRequest('GET /shared/:token', errorCode);

      await openLinkSignedOut();

      expect(await screen.findByText('Parcours indisponible')).toBeOnTheScreen();
    },
  );

  it('names a rate limit as the cause', async () => {
    platform.fakeApi.failNextRequest('GET /shared/:token', 'rate_limited');

    await openLinkSignedOut();

    expect(await screen.findByText(/^Trop de/)).toBeOnTheScreen();
  });

  it.each(['internal_error', 'lostRequest'] as const)(
    'can be retried after %s',
    async (failure) => {
      platform.fakeApi.failNextRequest('GET /shared/:token', failure);
      await openLinkSignedOut();

      await pressControl('Réessayer');

      expect(await findRouteName()).toBeOnTheScreen();
    },
  );

  it('shows an offline notice until the network returns', async () => {
    platform.setOnline(false);
    await openLinkSignedOut();
    await screen.findByText('Ce parcours nécessite une connexion');

    act(() => platform.setOnline(true));

    expect(await findRouteName()).toBeOnTheScreen();
  });
});
