import { apiStub } from '../../jest/apiStub';
import { buildPage } from '../../jest/builders';
import { createFakeServices } from '../../jest/fakeServices';
import { buildHistoryEntry, stubLibrary } from '../../jest/libraryStub';
import { buildAnalysis, buildRoute } from '../../jest/routeBuilders';
import { buildRouteWeather } from '../../jest/weatherBuilders';
import { getAnalysisEntry, getRouteEntry, LIBRARY_ENTRY } from './cacheEntries';
import { createFileCache } from './fileCache';
import { syncCache } from './syncCache';

const DIRECTORY = 'documents/offline/user-1';
const OLDER_ROUTE = buildRoute({ id: 'older', updatedAt: '2027-05-01T10:00:00Z' });
const NEWER_ROUTE = buildRoute({ id: 'newer', updatedAt: '2027-05-02T10:00:00Z' });

let services;
let cache;

beforeEach(() => {
  services = createFakeServices();
  cache = createFileCache(services, 'user-1');
  stubLibrary({
    routes: [OLDER_ROUTE, NEWER_ROUTE],
    history: [buildHistoryEntry({ isCurrent: true }), buildHistoryEntry({ id: 'past' })],
  });
  apiStub.onGet('/analyses/past').reply(200, buildRoute({ score: 1 }));
});

function runSync(options = {}) {
  apiStub.resetHistory();
  return syncCache(cache, { userFingerprint: 'en', ...options });
}

function listDownloads() {
  return apiStub.history.get.map(({ url }) => url).filter(url => url.lastIndexOf('/') > 0);
}

async function listTrackFiles() {
  const storedFiles = await services.files.list(DIRECTORY);
  return storedFiles.map(({ name }) => name).filter(name => name.includes('-'));
}

test('stores each route whole', async () => {
  await runSync();

  expect(await cache.readEntry(getRouteEntry('older'))).toEqual(OLDER_ROUTE);
});

test('stores past analyses', async () => {
  await runSync();

  expect(await cache.readEntry(getAnalysisEntry('past'))).toMatchObject({ score: 1 });
});

test('stores every page of the library', async () => {
  const firstPage = { ...buildPage([NEWER_ROUTE]), nextCursor: 'next' };
  apiStub
    .onGet('/routes')
    .reply(({ params }) => [200, params.cursor ? buildPage([OLDER_ROUTE]) : firstPage]);

  await runSync();

  expect(await cache.readEntry(LIBRARY_ENTRY)).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
});

test('continues after a route that the server fails to serve, and counts it as not cached', async () => {
  apiStub.onGet('/routes/newer').reply(500);

  expect(await runSync()).toMatchObject({ routeCount: 2, cachedRouteCount: 1 });
});

test('resumes where a lost connection interrupted it', async () => {
  apiStub.onGet('/routes/older').networkError();
  await expect(runSync()).rejects.toThrow('server is unreachable');
  apiStub.onGet('/routes/older').reply(200, OLDER_ROUTE);

  await runSync();

  expect(listDownloads()).toEqual(['/routes/older', '/analyses/past']);
});

test('clearing during a sync leaves no file and no index', async () => {
  await Promise.all([runSync(), cache.clear()]);

  expect(await services.files.list(DIRECTORY)).toEqual([]);
  expect(await services.keyValueStorage.getItem('offlineIndex:user-1')).toBeNull();
});

test('stores the weather of a route', async () => {
  const route = buildRoute({ analysis: buildAnalysis({ weather: buildRouteWeather() }) });
  stubLibrary({ routes: [route] });

  await runSync();

  expect(await cache.readEntry(getRouteEntry('route-1'))).toEqual(route);
});

test.each(['weather', 'changes', 'scoreBreakdown', 'worstFinding'])(
  'does not read a route with a damaged %s',
  async fieldName => {
    stubLibrary({ routes: [buildRoute({ analysis: buildAnalysis({ [fieldName]: {} }) })] });

    await runSync();

    expect(await cache.readEntry(getRouteEntry('route-1'))).toBeUndefined();
  },
);

test('a sync that is cancelled before its turn does not read the index', async () => {
  const readSpy = jest.spyOn(services.keyValueStorage, 'getItem');
  const controller = new AbortController();

  const sync = runSync({ signal: controller.signal });
  controller.abort();

  await expect(sync).rejects.toThrow('cancel');
  expect(readSpy).not.toHaveBeenCalled();
});

describe('after a first sync', () => {
  beforeEach(() => runSync());

  test('downloads only the changed route', async () => {
    stubLibrary({ routes: [{ ...OLDER_ROUTE, updatedAt: '2027-05-03T10:00:00Z' }, NEWER_ROUTE] });

    await runSync();

    expect(listDownloads()).toEqual(['/routes/older']);
  });

  test('downloads everything again for another language, recent routes first', async () => {
    await runSync({ userFingerprint: 'ca' });

    expect(listDownloads()).toEqual(['/routes/newer', '/routes/older', '/analyses/past']);
  });

  test('keeps the previous copy when its replacement cannot be written', async () => {
    services.files.writeText = () => Promise.reject(new Error('disk is full'));

    await expect(runSync({ userFingerprint: 'ca' })).rejects.toThrow('disk is full');

    expect(await cache.readEntry(getRouteEntry('older'))).toEqual(OLDER_ROUTE);
  });

  test('removes a deleted route and its analyses', async () => {
    stubLibrary({ routes: [NEWER_ROUTE] });

    await runSync();

    expect(await listTrackFiles()).toEqual(['route-newer.json']);
  });

  test('evicts past analyses and older routes beyond the size limit', async () => {
    await runSync({ maxTrackBytes: 100 });

    expect(await listTrackFiles()).toEqual(['route-newer.json']);
  });

  test('downloads a truncated file again before anything reads it', async () => {
    await services.files.writeText(`${DIRECTORY}/route-older.json`, '{"version":1,"val');

    await runSync();

    expect(listDownloads()).toEqual(['/routes/older']);
  });

  test('downloads a file again after it failed validation', async () => {
    const path = `${DIRECTORY}/route-older.json`;
    const text = await services.files.readText(path);
    await services.files.writeText(path, text.replace('"hazards"', '"hazardz"'));
    expect(await cache.readEntry(getRouteEntry('older'))).toBeUndefined();

    await runSync();

    expect(listDownloads()).toEqual(['/routes/older']);
  });

  test('rebuilds a damaged index', async () => {
    await services.keyValueStorage.setItem('offlineIndex:user-1', '{');

    expect(await runSync()).toMatchObject({ cachedRouteCount: 2 });
  });

  test('shows another account nothing', async () => {
    expect(await createFileCache(services, 'user-2').readEntry(LIBRARY_ENTRY)).toBeUndefined();
  });
});
