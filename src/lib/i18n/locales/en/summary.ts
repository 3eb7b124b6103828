import type { summary as french } from '../fr/summary';

export const summary: typeof french = {
  finished: 'Activity finished',
  edit: 'Edit the name and description',
  editTitle: 'Your activity',
  activeDuration: 'Time, excl. pauses',
  save: 'Save activity',
  saved: 'Activity saved',
  discarded: 'Activity deleted',
  discardTitle: 'Delete this activity?',
  discardBody: 'Its track will be lost for good.',
  splits: {
    title: 'Splits',
    rowLabel: 'Up to {{distance}}: {{pace}}, climb {{climb}}, descent {{descent}}',
  },
  tooShort: {
    title: 'No track to save',
    body: 'The GPS did not get enough accurate positions. Resume under open sky, or delete this activity.',
    resume: 'Resume the activity',
  },
};
