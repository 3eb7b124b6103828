import type { routes as french } from '../fr/routes';

export const routes: typeof french = {
  title: 'My Routes',
  newRoute: 'New route',
  importFile: 'Import file',
  search: { label: 'Search routes', placeholder: 'Route name', close: 'Close search' },
  kindFilter: { label: 'Type', all: 'All', planned: 'Routes', recorded: 'Activities' },
  empty: {
    title: 'Create or import your first route',
    message: 'Draw it on the topographic map, then take it where the network ends.',
  },
  noMatch: {
    title: 'No route found',
    message: 'Try another name or remove a filter.',
    reset: 'Show all',
  },
  recordedOn: 'Activity on {{date}}',
  shapes: { loop: 'Loop', outAndBack: 'Out and back' },
  detail: {
    alpineWarning: 'Alpine section (T4 or above): exposed terrain, experience needed.',
    follow: 'Follow this route',
    followAgain: 'Follow this activity',
    download: 'Download',
    export: 'Export',
    copied: 'Copy of another route',
    terrain: '3D view',
    terrainShort: '3D',
    editDetails: 'Edit name and details',
    editDetailsTitle: 'Name and details',
    downloadInvite: 'Before you leave, download the map to read it with no network.',
    missingElevations: 'The climb of this route is not known yet.',
    fillElevations: 'Calculate',
    fillingElevations: 'Calculating…',
    noElevationData: 'We have no elevations for this area.',
    deleted: 'Route deleted',
  },
  deleteDialog: {
    action: 'Delete route',
    title: 'Delete this route?',
    message: '“{{name}}” and its photos will disappear from all your devices.',
  },
  unavailable: {
    title: 'Route not available',
    message: 'It was deleted, perhaps from another device.',
    deletedOrUnshared: 'It was deleted, or is no longer shared.',
  },
};
