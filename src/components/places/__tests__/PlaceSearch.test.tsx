import { fireEvent, screen } from '@testing-library/react-native';

import { TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { PlaceSearch } from '../PlaceSearch';

async function renderSearch({ isOnline = true } = {}) {
  const context = await createTestContext();
  const onSelect = jest.fn();
  context.network.store.setState({ isOnline });
  await context.mapPosition.saveCamera({ center: TRACK_ORIGIN, zoom: 12 });
  await renderWithProviders(<PlaceSearch onSelect={onSelect} onClose={jest.fn()} />, context);
  return { fakeApi: context.fakeApi, onSelect };
}

function enterQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Rechercher un lieu'), text);
}

describe('PlaceSearch', () => {
  it('lists each place with its kind and altitude', async () => {
    await renderSearch();

    enterQuery('lac');

    expect(await screen.findByText('Lac · 2 120 m')).toBeOnTheScreen();
  });

  it('credits OpenStreetMap under the results', async () => {
    await renderSearch();

    enterQuery('lac');

    expect(await screen.findByText('© les contributeurs d’OpenStreetMap')).toBeOnTheScreen();
  });

  it('sends one request for quick keystrokes, with the map’s centre', async () => {
    const { fakeApi } = await renderSearch();

    ['l', 'la', 'lac '].forEach(enterQuery);

    await screen.findByText('Lac Noir');
    expect(fakeApi.listRequests('GET /places')).toMatchObject([
      { query: { q: 'lac', lat: '45', lon: '6' } },
    ]);
  });

  it('reports the pressed place', async () => {
    const { onSelect } = await renderSearch();
    enterQuery('lac');

    await pressControl(/Lac Noir/);

    expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ name: 'Lac Noir' }));
  });

  it('says when nothing matches', async () => {
    await renderSearch();

    enterQuery('zzz');

    expect(await screen.findByText('Aucun lieu trouvé')).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    await renderSearch({ isOnline: false });

    expect(screen.getByText('La recherche nécessite une connexion')).toBeOnTheScreen();
  });
});
