import { buildRouteRecord } from '@test/builders/routeBuilders';

import { EMPTY_ROUTE_FILTER, filterRoutes, type RouteFilter } from '../filterRoutes';

const ROUTES = [
  buildRouteRecord({ name: 'Refuge de l’Étoile', sport: 'trail', kind: 'recorded' }),
  buildRouteRecord({ name: 'Lac Verdet', sport: 'hike', kind: 'planned' }),
  buildRouteRecord({ name: 'Balcon de St-Aubin', sport: 'bike', kind: 'planned' }),
];

function listNames(filter: Partial<RouteFilter>) {
  return filterRoutes(ROUTES, { ...EMPTY_ROUTE_FILTER, ...filter }).map((route) => route.name);
}

describe('filterRoutes', () => {
  it.each(['ETOILE', "l'étoile", 'etoile refuge '])('finds a name from the query %j', (query) => {
    expect(listNames({ query })).toEqual(['Refuge de l’Étoile']);
  });

  it('keeps the routes of any selected sport', () => {
    expect(listNames({ sports: ['hike', 'bike'] })).toEqual(['Lac Verdet', 'Balcon de St-Aubin']);
  });

  it('combines the kind and the sports', () => {
    expect(listNames({ kind: 'planned', sports: ['trail', 'hike'] })).toEqual(['Lac Verdet']);
  });
});
