import { createFakeServices } from '../../jest/fakeServices';
import { getRouteEntry, HISTORY_ENTRY, LIBRARY_ENTRY, LISTS_ENTRY } from './cacheEntries';
import { createFileCache } from './fileCache';
import version1Files from './fixtures/version1.json';
import { createImportQueue } from './importQueue';

const services = createFakeServices();

beforeAll(async () => {
  for (const [path, content] of Object.entries(version1Files)) {
    await services.files.writeText(path, JSON.stringify(content));
  }
});

test.each([
  ['library', LIBRARY_ENTRY, [{ name: "Coll d'Ordino i Beixalís" }]],
  ['lists', LISTS_ENTRY, [{ name: 'Club rides' }]],
  ['history', HISTORY_ENTRY, [{ id: 'analysis-1' }]],
  ['route', getRouteEntry('route-1'), { distanceM: 10_000, analysis: { hazardCount: 2 } }],
])('opens the %s that version 1 cached', async (_description, entry, expected) => {
  expect(await createFileCache(services, 'user-1').readEntry(entry)).toMatchObject(expected);
});

test('lists the import that version 1 queued', async () => {
  const actual = await createImportQueue(services, 'user-1').listImports();

  expect(actual).toMatchObject([{ idempotencyKey: 'key-1', bikeType: 'road' }]);
});
