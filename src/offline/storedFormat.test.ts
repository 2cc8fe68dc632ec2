import * as v from 'valibot';

import { parseValue, serializeValue } from './storedFormat';

const FORMAT = {
  schema: v.object({ name: v.string(), distanceM: v.number() }),
  migrations: [
    ({ title, distanceKm }) => ({ name: title, distanceKm }),
    ({ name, distanceKm }) => ({ name, distanceM: distanceKm * 1000 }),
  ],
};

test('writes the version that follows the last migration', () => {
  expect(serializeValue(FORMAT, { name: 'Pal', distanceM: 2000 })).toBe(
    '{"version":3,"value":{"name":"Pal","distanceM":2000}}',
  );
});

test.each([
  '{"version":1,"value":{"title":"Pal","distanceKm":2}}',
  '{"version":2,"value":{"name":"Pal","distanceKm":2}}',
  '{"version":3,"value":{"name":"Pal","distanceM":2000}}',
])('migrates %s to the current version', text => {
  expect(parseValue(FORMAT, text)).toEqual({ name: 'Pal', distanceM: 2000 });
});

test('keeps a field that the schema does not name', () => {
  const text = '{"version":3,"value":{"name":"Pal","distanceM":2000,"gainM":90}}';

  expect(parseValue(FORMAT, text).gainM).toBe(90);
});

test.each([
  ['empty text', ''],
  ['truncated JSON', '{"version":3,"value":{"na'],
  ['a value without a version', '{"name":"Pal","distanceM":2000}'],
  ['a later version', '{"version":4,"value":{"name":"Pal","distanceM":2000}}'],
  ['a field of another type', '{"version":3,"value":{"name":"Pal","distanceM":"2000"}}'],
])('rejects %s', (_description, text) => {
  expect(() => parseValue(FORMAT, text)).toThrow(/^stored/);
});
