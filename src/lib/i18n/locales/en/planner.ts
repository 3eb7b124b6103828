import type { planner as french } from '../fr/planner';

export const planner: typeof french = {
  close: 'Leave the planner',
  locate: 'My position',
  followTrails: 'Follow trails',
  undo: 'Undo',
  redo: 'Redo',
  addPlace: 'Add to route',
  hint: {
    start: { title: 'Place your start', message: 'Tap the map or search for a place.' },
    next: { title: 'Tap your next stop', message: 'A route needs at least 2 points.' },
  },
  sport: {
    button: 'Sport: {{sport}}',
    title: 'Sport',
    subtitle: 'It sets the estimated time and which paths new legs take.',
    hike: 'On trails, at a walking pace.',
    trail: 'On trails, running.',
    bike: 'Roads and tracks, no steps.',
    other: 'The same as a hike.',
  },
  actions: {
    list_one: '{{count}} point',
    list_other: '{{count}} points',
    closeLoop: 'Close loop',
    outAndBack: 'Out and back',
    reverse: 'Reverse',
  },
  waypoint: {
    start: 'Start',
    via: 'Point {{number}}',
    finish: 'Finish',
    backAtStart: 'back at the start',
    delete: 'Delete point {{number}}',
    insertAfter: 'Insert a point after point {{number}}',
  },
  list: {
    title: 'Waypoints',
    hint: 'Drag to change the order.',
    moveUp: 'Move up',
    moveDown: 'Move down',
    clear: 'Clear all',
  },
  straightLeg: {
    offline: 'You are offline: new legs stay straight.',
    network_error: 'Could not connect: this leg stays straight.',
    snap_no_way_nearby: 'No trail near one of the two points: this leg stays straight.',
    snap_no_connection: 'No trail joins these two points: this leg stays straight.',
    snap_leg_too_long: 'This leg is too long to follow trails. Add a stop along it.',
    unavailable: 'Trail routing is not responding: this leg stays straight.',
  },
  alpineWarning:
    'Alpine section (T4 or above) between points {{from}} and {{to}}: exposed terrain, experience needed.',
  tooManyPoints: 'This route has more than {{limit}} GPS points. Shorten it to save it.',
  save: {
    route: 'Save route',
    copy: 'Save a copy',
    copyNotice: 'You are creating a new route. The original does not change.',
    done: 'Route saved',
  },
  draft: {
    restored: 'Your draft was restored',
    failed: 'The draft could not be kept. Free up some space on this device.',
    untitled: 'A route has not been saved yet.',
    named: 'Unsaved draft: {{name}}',
    resume: 'Resume',
  },
};
