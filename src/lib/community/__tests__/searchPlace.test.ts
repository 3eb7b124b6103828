import { TRACK_ORIGIN } from '@test/builders/trackBuilders';
import { createTestContext } from '@test/support/createTestContext';

import type { SearchPlace } from '../searchPlace';

async function saveAndRestart(place: SearchPlace) {
  const { searchPlace, platform } = await createTestContext();
  await searchPlace.savePlace(place);
  return (await createTestContext(platform)).searchPlace.store.getState().place;
}

describe('search place service', () => {
  it('restores a named place after a restart', async () => {
    const place: SearchPlace = { type: 'named', name: 'Valcroze', center: TRACK_ORIGIN };

    expect(await saveAndRestart(place)).toEqual(place);
  });

  it('restores the user’s former position as a map area', async () => {
    const place = await saveAndRestart({ type: 'userPosition', center: TRACK_ORIGIN });

    expect(place).toEqual({ type: 'mapArea', center: TRACK_ORIGIN });
  });
});
