import type { map as french } from '../fr/map';

export const map: typeof french = {
  start: { label: 'Start', initial: 'S' },
  end: { label: 'Finish', initial: 'F' },
  notice: {
    notDownloaded: 'Area not downloaded',
    unreachable: 'Base map unavailable',
  },
  profile: {
    label: 'Elevation profile, from {{min}} to {{max}}',
    unavailable: 'Elevation profile unavailable',
  },
};
