import type { gpx as french } from '../fr/gpx';

export const gpx: typeof french = {
  title: 'Import a file',
  signInFirst: 'Sign in to import your file.',
  defaultName: 'Imported route',
  kind: {
    label: 'This track has times. Is it one of your activities?',
    planned: 'Route to follow',
    recorded: 'My activity',
  },
  save: 'Add to my routes',
  saved: 'Route imported',
  chooseAnother: 'Choose another file',
  omittedTracks_one: 'Only the first track is imported. The file holds one more.',
  omittedTracks_other: 'Only the first track is imported. The file holds {{count}} more.',
  invalidPoints_one: 'One point without coordinates was left out.',
  invalidPoints_other: '{{count}} points without coordinates were left out.',
  simplified: 'This very detailed track was simplified to {{pointCount}} points, end to end.',
  errors: {
    invalid: {
      title: 'Not a valid GPX file',
      message: 'It is incomplete or in another format. Export it again as GPX.',
    },
    noTrack: { title: 'No track in this file', message: 'A route needs at least two points.' },
    waypointsOnly: {
      title: 'This file holds only waypoints',
      message: 'No line joins them. Choose a file with a track or a route.',
    },
    tooLarge: { title: 'File too large', message: 'Lacet imports GPX files of up to 5 MB.' },
    unreadable: {
      title: 'This file cannot be opened',
      message: 'Save it to your phone, then choose it again.',
    },
  },
};
