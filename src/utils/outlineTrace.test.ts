import { measureOutline, traceOutline } from './outlineTrace';

const buildSegment = y => [0, 10].map(x => [x, y]);
const vertices = measureOutline([buildSegment(0), buildSegment(50)]);

test.each([
  [-0.01, { x: 0, y: 0 }],
  [0, { x: 0, y: 0 }],
  [0.25, { x: 5, y: 0 }],
  [1, { x: 10, y: 50 }],
])('a trace of fraction %d ends at %j', (fraction, expected) => {
  expect(traceOutline(vertices, fraction)).toMatchObject(expected);
});

test('a trace neither counts nor draws the gap between segments', () => {
  expect(traceOutline(vertices, 0.75).path).toBe('M0.0,0.0L10.0,0.0M0.0,50.0L5.0,50.0');
});

test('an outline without length is traced to its only position', () => {
  const point = [3, 4];

  expect(traceOutline(measureOutline([[point, point]]), 0.5)).toMatchObject({ x: 3, y: 4 });
});
