import type { terrain as french } from '../fr/terrain';

export const terrain: typeof french = {
  loading: 'Loading the terrain…',
  overview: 'Show the whole route',
  play: 'Fly over the route',
  pause: 'Pause the fly-through',
  slider: 'Position along the route',
  backToRoute: 'Back to the route',
  notices: {
    offline: {
      title: '3D needs a connection',
      message:
        'The terrain will appear when the network returns. The line and its profile are still available.',
    },
    failed: {
      title: 'The terrain is not showing',
      message: 'The 3D view could not load. Check your network, then try again.',
    },
    unsupported: {
      title: '3D is not available',
      message: 'This version of Lacet has no terrain view.',
    },
  },
};
