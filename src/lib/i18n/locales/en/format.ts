import type { format as french } from '../fr/format';

export const format: typeof french = {
  decimalSeparator: '.',
  groupSeparator: ',',
  percent: '{{value}}%',
  climb: '+{{elevation}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}}h {{minutes}}m',
  sizeUnits: { kilobyte: 'KB', megabyte: 'MB', gigabyte: 'GB' },
  datePatterns: {
    date: 'd MMM yyyy',
    dayAndMonth: 'd MMM',
    weekdayAndDate: 'EEEE d MMMM',
    timeOfDay: 'HH:mm',
  },
  relative: {
    now: 'just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    yesterday: 'yesterday',
    days: '{{count}} days ago',
    date: 'on {{date}}',
  },
  directions: {
    north: 'to the north',
    northEast: 'to the north-east',
    east: 'to the east',
    southEast: 'to the south-east',
    south: 'to the south',
    southWest: 'to the south-west',
    west: 'to the west',
    northWest: 'to the north-west',
  },
};
