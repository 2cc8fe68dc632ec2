import polyline from '@mapbox/polyline';

import { buildRouteSummary } from '../../jest/builders';
import { createRegionCamera, createSearchArea } from './discoverArea';

const ORDINO = { lat: 42.556, lon: 1.533 };
const PHONE_SIZE = { width: 390, height: 844 };

test.each([11, 14, 18])('searches the whole nearby area at zoom %i', zoom => {
  expect(createSearchArea({ center: ORDINO, zoom }, PHONE_SIZE)).toEqual({
    bbox: [1.399, 42.342, 1.667, 42.769],
    near: [1.533, 42.556],
  });
});

test('keeps the search area within the world when zoomed out', () => {
  const { bbox } = createSearchArea({ center: ORDINO, zoom: 0 }, PHONE_SIZE);

  expect(bbox.map(Math.round)).toEqual([-180, -90, 180, 90]);
});

test("leaves a distant route out of the first route's region", () => {
  const distantRoute = buildRouteSummary({
    startLat: 41.98,
    startLon: 2.82,
    outlines: [polyline.encode([[41.98, 2.82]])],
  });

  const actual = createRegionCamera([buildRouteSummary(), distantRoute]);

  expect(actual.bounds).toEqual({ west: 1.515, south: 42.536, east: 1.6, north: 42.567 });
});
