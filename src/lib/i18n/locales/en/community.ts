import type { community as french } from '../fr/community';

export const community: typeof french = {
  nearMe: 'Near me',
  searchThisArea: 'Search this area',
  title: {
    named: 'Around {{place}}',
    userPosition: 'Around you',
    mapArea: 'In this area',
  },
  subtitle: 'Within {{radius}}, nearest first',
  filters: {
    sport: 'Sport',
    allSports: 'All sports',
    distance: 'Distance',
    climb: 'Climb',
    active: '{{name}}: {{value}}',
    hints: { distance: 'Total length of the route', climb: 'Total of its ascents' },
    unbounded: { distance: 'Any distance', climb: 'Any climb' },
    bounds: { min: 'Minimum', max: 'Maximum' },
    upTo: 'Up to {{max}}',
    atLeast: '{{min}} or more',
    between: '{{min}} to {{max}}',
    apply: 'Apply',
    clear: 'Clear',
    clearAll: 'Clear the filters',
  },
  card: {
    showOnMap: 'Show “{{name}}” on the map',
    distance: '{{distance}} away',
  },
  author: { anonymous: 'Lacet member', own: 'You' },
  markers: {
    route: 'Start of “{{name}}”',
    cluster: 'Starts of {{routeCount}} routes',
  },
  trailhead: {
    count_one: 'One route starts here',
    count_other: '{{count}} routes start here',
    showAll: 'Show all',
  },
  empty: {
    title: 'No routes around here',
    message: 'Search somewhere else, or publish the first route in this area.',
    action: 'Draw a route',
  },
  noMatch: {
    title: 'No route matches',
    message: 'Widen your filters, or search somewhere else.',
  },
  offline: {
    title: 'Community needs a connection',
    message: 'Your routes and your downloaded maps are still available.',
    banner: 'No connection: these routes cannot open.',
  },
  failed: 'The search failed',
  nextPageFailed: 'The next routes could not be loaded.',
  detail: {
    distanceFromPlace: '{{distance}} from {{place}}',
    follow: 'Follow',
    copy: 'Copy to my routes',
    copied: 'Copied to your routes',
    openCopy: 'Open my copy',
    unavailable: 'This route is no longer public, or it was deleted.',
    offline: {
      title: 'This route needs a connection',
      message: 'It will show as soon as the network returns.',
    },
  },
};
