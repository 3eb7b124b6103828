import { normalizeSearchText } from '../normalizeSearchText';

it.each([
  ['Refuge de l’Étoile', 'refuge de l etoile'],
  ['  St-Aubin-en-Vérence ', 'st aubin en verence'],
  ['CŒUR', 'coeur'],
])('normalises "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
