import { createFilterParams, hasActiveFilter, NO_FILTERS, setRangeEnd } from './discoverFilters';

test('sends no parameter for an unset filter', () => {
  expect(createFilterParams(NO_FILTERS)).toEqual({});
});

test.each([
  [{ minM: 500, maxM: null }, [500]],
  [{ minM: null, maxM: 1000 }, [0, 1000]],
  [{ minM: 500, maxM: 1000 }, [500, 1000]],
])('sends the range %j as %j', (gain, expected) => {
  expect(createFilterParams({ ...NO_FILTERS, gain }).gain).toEqual(expected);
});

test.each([
  ['minM', 40, { minM: 40, maxM: 60 }],
  ['minM', 60, { minM: 60, maxM: null }],
  ['maxM', 10, { minM: null, maxM: 10 }],
  ['maxM', null, { minM: 20, maxM: null }],
])('setting %s of the range 20 to 60 to %s gives %j', (end, valueM, expected) => {
  expect(setRangeEnd({ minM: 20, maxM: 60 }, end, valueM)).toEqual(expected);
});

test('an open range is not an active filter', () => {
  expect(hasActiveFilter({ ...NO_FILTERS, distance: { minM: null, maxM: null } })).toBe(false);
});
