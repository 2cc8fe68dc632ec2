import polyline from '@mapbox/polyline';

import { createOutlinePath, projectOutlines } from './outline';
import { decodePolyline } from './polyline';

const FRAME = { width: 100, height: 100, padding: 10 };

function encodeLine(from, to) {
  return polyline.encode([from, to]);
}

function createPath(...outlines) {
  return createOutlinePath(projectOutlines(outlines, FRAME));
}

test('decodes a polyline to latitudes and longitudes', () => {
  expect(decodePolyline('_p~iF~ps|U')).toEqual([{ lat: 38.5, lon: -120.2 }]);
});

test('draws north at the top', () => {
  expect(createPath(encodeLine([42, 1], [43, 1]))).toBe('M50,90L50,10');
});

test('draws a degree of longitude at 60° north half as long as one of latitude', () => {
  expect(createPath(encodeLine([59.5, 1], [60.5, 2]))).toBe('M30,90L70,10');
});

test('leaves the gap between two segments undrawn', () => {
  const actual = createPath(encodeLine([0, 0], [0, 1]), encodeLine([0, 3], [0, 4]));

  expect(actual).toBe('M10,50L30,50M70,50L90,50');
});

test('centres a track that does not move', () => {
  expect(createPath(encodeLine([42, 1], [42, 1]))).toBe('M50,50L50,50');
});

test('draws nothing without points', () => {
  expect(createPath('')).toBe('');
});

test('any track touches the padding and does not cross it', () => {
  let seed = 7;
  const getRandom = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

  for (let trackIndex = 0; trackIndex < 200; trackIndex++) {
    const [lat, lon] = [getRandom() * 140 - 70, getRandom() * 340 - 170];
    const points = Array.from({ length: 20 }, () => [lat + getRandom(), lon + getRandom()]);

    const values = projectOutlines([polyline.encode(points)], FRAME).flat(2);

    expect(Math.min(...values)).toBeCloseTo(10);
    expect(Math.max(...values)).toBeCloseTo(90);
  }
});
