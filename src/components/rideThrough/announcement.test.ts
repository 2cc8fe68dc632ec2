import { buildHazard } from '../../../jest/routeBuilders';
import { findSkipTarget, selectAnnouncement } from './announcement';

const road = buildHazard({ id: 'road', startDistanceM: 1000, endDistanceM: 6000 });
const tunnel = buildHazard({ id: 'tunnel', startDistanceM: 4000, endDistanceM: 4500, severity: 3 });
const hazards = [road, tunnel];

test.each([
  ['the next hazard', 0, { hazard: road, isCurrent: false, remainingM: 1000 }],
  ['the hazard being ridden', 2000, { hazard: road, isCurrent: true, remainingM: 4000 }],
  ['a near hazard inside another', 3800, { hazard: tunnel, isCurrent: false, remainingM: 200 }],
  ['the more severe of two', 4100, { hazard: tunnel, isCurrent: true, remainingM: 400 }],
  ['nothing after the last hazard', 6100, null],
])('announces %s', (_name, distanceM, expected) => {
  expect(selectAnnouncement(hazards, distanceM)).toEqual(expected);
});

test.each([
  [0, 700],
  [700, 3700],
  [3700, null],
])('a skip from %d m leads to %p', (distanceM, expected) => {
  expect(findSkipTarget(hazards, distanceM)).toBe(expected);
});
