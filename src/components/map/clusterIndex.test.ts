import { buildCoordinate } from '../../../jest/routeBuilders';
import { createClusterIndex } from './clusterIndex';

const nearbyItems = [buildCoordinate(2000), buildCoordinate(2200)];

test('items whose pins overlap form one cluster', () => {
  expect(createClusterIndex(nearbyItems)(12)).toEqual([{ items: nearbyItems, separationZoom: 15 }]);
});

test('a cluster splits at its separation zoom', () => {
  expect(createClusterIndex(nearbyItems)(15)).toHaveLength(2);
});

test('items at one location stay together at any zoom', () => {
  const items = [buildCoordinate(2000), buildCoordinate(2000)];

  expect(createClusterIndex(items)(21)).toEqual([{ items, separationZoom: null }]);
});
