import { buildRouteSummary } from '../../jest/builders';
import { applyRouteFilter } from './routeFilter';

const ROUTES = [
  ['angels', 'Àngels', '2027-05-01T10:00:00Z', 30_000, null, 5, 'club'],
  ['ordino', 'coll d’Ordino', '2027-05-01T10:00:00.5Z', 20_000, 900, null, 'club'],
  ['vella', 'Volta de la Til·la', '2027-04-01T10:00:00Z', 50_000, 0, 1, null],
].map(([id, name, createdAt, distanceM, gainM, score, listId]) =>
  buildRouteSummary({ id, name, createdAt, distanceM, gainM, score, listId }),
);

test.each([
  [{}, ['ordino', 'angels', 'vella']],
  [{ sort: 'name' }, ['angels', 'ordino', 'vella']],
  [{ sort: 'distance' }, ['vella', 'angels', 'ordino']],
  [{ sort: 'gain' }, ['ordino', 'vella', 'angels']],
  [{ sort: 'score' }, ['angels', 'vella', 'ordino']],
  [{ search: 'ANGELS' }, ['angels']],
  [{ search: "d'órdino" }, ['ordino']],
  [{ search: 'tilla' }, ['vella']],
  [{ search: '.*' }, []],
  [{ listId: 'club' }, ['ordino', 'angels']],
  [{ listId: 'club', search: 'volta' }, []],
])('the filter %j selects %j', (filter, expected) => {
  expect(applyRouteFilter(ROUTES, filter).map(route => route.id)).toEqual(expected);
});
