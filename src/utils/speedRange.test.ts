import { calculateSpeedRange } from './speedRange';

const KMH_PER_MPH = 1.609344;

test.each([
  ['road', { min: 7, max: 31 }],
  ['gravel', { min: 4, max: 24 }],
])("the %s range in mph lies inside the server's limits", (bikeType, expected) => {
  expect(calculateSpeedRange(bikeType, KMH_PER_MPH)).toEqual(expected);
});
