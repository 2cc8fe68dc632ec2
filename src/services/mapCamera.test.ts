import {
  calculateViewport,
  calculateVisibleArea,
  completeInsets,
  resolveCamera,
} from './mapCamera';

const AREA = { width: 390, height: 400 };

test('fits half of the equator into 512 points at zoom 2', () => {
  const bounds = { west: -90, south: -1, east: 90, north: 1 };

  const actual = resolveCamera({ bounds, padding: 20 }, { width: 552, height: 400 });

  expect(actual.zoom).toBeCloseTo(2);
});

test('limits the zoom for bounds that are a single point', () => {
  const bounds = { west: 1.5, south: 42.5, east: 1.5, north: 42.5 };

  expect(resolveCamera({ bounds, padding: 20 }, AREA).zoom).toBe(17);
});

test('keeps a visible area when the insets cover the whole map', () => {
  const actual = calculateVisibleArea(AREA, completeInsets({ bottom: 900 }));

  expect(actual).toEqual({ width: 390, height: 32 });
});

test('keeps the visible longitudes valid when the world is narrower than the map', () => {
  const { bounds } = calculateViewport({ center: { lat: 0, lon: 0 }, zoom: 0 }, AREA);

  expect([bounds.west, bounds.east]).toEqual([-180, 180]);
});

test('shows the whole of the fitted bounds at any latitude and aspect ratio', () => {
  for (let south = -70; south <= 70; south += 7) {
    for (const [widthDeg, heightDeg] of [
      [0.01, 2],
      [3, 0.02],
      [0.2, 0.2],
    ]) {
      const fitted = { west: 1, south, east: 1 + widthDeg, north: south + heightDeg };

      const { bounds } = calculateViewport(
        resolveCamera({ bounds: fitted, padding: 1 }, AREA),
        AREA,
      );

      expect(bounds.west).toBeLessThan(fitted.west);
      expect(bounds.south).toBeLessThan(fitted.south);
      expect(bounds.east).toBeGreaterThan(fitted.east);
      expect(bounds.north).toBeGreaterThan(fitted.north);
    }
  }
});
