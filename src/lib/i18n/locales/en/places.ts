import type { places as french } from '../fr/places';

export const places: typeof french = {
  title: 'Search',
  label: 'Search for a place',
  placeholder: 'Place, summit, hut',
  shortPlaceholder: 'Search',
  clear: 'Clear the text',
  credit: '© OpenStreetMap contributors',
  failed: 'Search failed',
  idle: {
    title: 'Where are you going?',
    message: 'Search for a town, a summit, a col, a hut or a lake.',
  },
  empty: { title: 'No place found', message: 'Check the spelling, or try a nearby town.' },
  offline: { title: 'Search needs a connection', message: 'You can still move the map.' },
  kinds: {
    town: 'Town',
    village: 'Village',
    hamlet: 'Hamlet',
    locality: 'Locality',
    summit: 'Summit',
    col: 'Col',
    refuge: 'Hut',
    lake: 'Lake',
  },
};
