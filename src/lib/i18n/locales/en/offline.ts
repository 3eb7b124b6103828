import type { offline as french } from '../fr/offline';

export const offline: typeof french = {
  title: 'Offline Maps',
  badge: { ready: 'Offline map', downloading: 'Map: {{percent}}' },
  storage: {
    label: 'Storage used by maps',
    unitOfLimit: '{{unit}} of {{limit}}',
    free: '{{size}} free',
    low: 'This phone has less than {{threshold}} free. Free up space to record your activities safely.',
    lowAfterDownload:
      'This phone will have less than {{threshold}} free. Consider freeing up space.',
  },
  sections: { unfinished: 'In progress', ready: 'Ready for the trail' },
  empty: {
    title: 'Take the map with you,\neven with no signal',
    message:
      'Download the map around a route before you leave, and read it anywhere in the mountains.',
  },
  status: {
    queued: 'Queued · about {{size}}',
    waitingForNetwork: 'Waiting for a connection',
    downloading: '{{size}} of {{total}} · {{percent}}',
    ready: '{{size}} · {{date}}',
    progressLabel: 'Download of “{{name}}”',
  },
  failures: {
    stalled: 'Connection lost at {{percent}}',
    storage_full: 'Phone full, stopped at {{percent}}',
    total_size_limit: '{{limit}} limit reached',
    pack_missing: 'Map erased from this phone',
    pack_error: 'The download failed',
  },
  refusals: {
    tile_count_limit:
      'This area is too large for one map: about {{maxSurface}} at most. Split the route into stages.',
    total_size_limit: 'Your maps would exceed the {{limit}} limit. Delete one to make room.',
    storage_full: 'Not enough room on this phone. Free up space, then try again.',
  },
  emptyArea: 'There is no map around “{{name}}”. Nothing was saved.',
  actions: {
    chooseRoute: 'Download around a route',
    download: 'Download the map',
    downloadLater: 'Download when back online',
    cancel: 'Cancel the download',
    cancelNamed: 'Cancel the download of “{{name}}”',
    delete: 'Delete the map',
    deleteNamed: 'Delete the map of “{{name}}”',
    manage: 'Manage my maps',
    done: 'Done',
  },
  deletion: {
    title: 'Delete this map?',
    message: 'The map of “{{name}}” will no longer be available offline. The route is kept.',
    deleted: 'Map deleted',
    cancelled: 'Download cancelled',
  },
  chooser: {
    title: 'Choose a route',
    search: 'Search for a route',
    noMatch: 'No route has this name.',
    showMore: 'Show more routes',
    emptyTitle: 'No routes yet',
    emptyMessage: 'Draw a route, then download the map around it.',
    createRoute: 'Draw a route',
  },
  download: {
    title: 'Download around route',
    message:
      'The map of “{{name}}”, and {{buffer}} around it, will stay readable with no connection.',
  },
  area: {
    overlines: {
      queued: 'Download queued',
      downloading: 'Downloading',
      failed: 'Download interrupted',
      ready: 'Ready for the trail',
    },
    ready: 'Downloaded on {{date}}. The outlined area stays readable with no connection.',
    keepOpen: 'You can leave this screen: the download continues while Lacet is open.',
  },
  stats: {
    size: 'Size',
    estimatedSize: 'Estimated size',
    surface: 'Area',
    freeSpace: 'Free space',
  },
  missing: {
    title: 'Map not found',
    message: 'This map is no longer on this phone.',
  },
};
