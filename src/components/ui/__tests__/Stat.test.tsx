import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '@test/support/renderWithProviders';

import { Stat } from '../Stat';

async function renderStat(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderWithProviders(<Stat label="Durée estimée" shortLabel="Durée" value="2 h" />);
}

it.each([
  [1, 'Durée estimée'],
  [1.3, 'Durée'],
])('at fontScale %d shows the label %s', async (fontScale, expectedLabel) => {
  await renderStat(fontScale);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('gives screen readers the full label with large text', async () => {
  await renderStat(1.3);

  expect(screen.getByLabelText('Durée estimée 2 h')).toBeOnTheScreen();
});
