import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub } from '../../jest/apiStub';
import { buildAnalysisSummary, buildPage, buildToken, buildUser } from '../../jest/builders';
import { createFakeServices } from '../../jest/fakeServices';
import { pressTestId } from '../../jest/interactions';
import { buildRouteList, stubLibrary } from '../../jest/libraryStub';
import { advanceTime, renderComponent } from '../../jest/render';
import { renderSignedInApp, restartApp } from '../../jest/renderApp';
import { buildAnalysis, buildRoute } from '../../jest/routeBuilders';
import { openRouteScreen } from '../../jest/routeScreens';
import { SignOutSheet } from '../components/auth/SignOutSheet';
import { endSession, startSession, storeUser } from '../stores/session';
import { getRouteEntry } from './cacheEntries';
import { createFileCache } from './fileCache';
import { createImportQueue } from './importQueue';

const ROUTES = [
  buildRoute({ id: 'route-1', name: 'Els Àngels' }),
  buildRoute({ id: 'route-2', name: 'La Rabassa', listId: 'list-1' }),
];

beforeEach(() => stubLibrary({ routes: ROUTES, lists: [buildRouteList()] }));

async function createServicesWithImport() {
  const services = createFakeServices();
  const file = services.files.addLocalFile('ride.gpx', '<gpx/>');
  const queue = createImportQueue(services, 'user-1');
  await queue.addImport({ file, bikeType: 'road', idempotencyKey: 'key-1' });
  apiStub.onPost('/routes').reply(500);
  return services;
}

async function restartOffline() {
  const { services } = await renderSignedInApp();
  await act(async () => services.networkStatus.setOnline(false));
  await restartApp(services);
}

async function countStoredFiles({ files }) {
  return {
    cacheFileCount: (await files.list('documents/offline/user-1')).length,
    importFileCount: (await files.list('documents/pending-imports/user-1')).length,
  };
}

test('searches the cached library after a restart offline', async () => {
  await restartOffline();

  fireEvent.changeText(screen.getByTestId('library-search'), 'angels');
  await advanceTime(300);
  await advanceTime();

  expect(screen.getByTestId('route-card')).toHaveTextContent(/Els Àngels/);
});

test('filters the cached library by list after a restart offline', async () => {
  await restartOffline();

  fireEvent.press(screen.getByText('Club rides'));
  await advanceTime();

  expect(screen.getByTestId('route-card')).toHaveTextContent(/La Rabassa/);
});

test('offline, a list shows its cached routes instead of an older reply', async () => {
  stubLibrary({ lists: [buildRouteList()] });
  const { services } = await renderSignedInApp();
  fireEvent.press(screen.getByText('Club rides'));
  await screen.findByText('This list is empty');
  fireEvent.press(screen.getByTestId('all-routes-chip'));
  stubLibrary({ routes: ROUTES, lists: [buildRouteList()] });
  for (const isOnline of [false, true, false]) {
    await act(async () => services.networkStatus.setOnline(isOnline));
    await advanceTime();
  }

  fireEvent.press(screen.getByText('Club rides'));
  await advanceTime();

  expect(screen.getByTestId('route-card')).toHaveTextContent(/La Rabassa/);
});

test('shows the cached library during a slow request, then the reply', async () => {
  const { services } = await renderSignedInApp();
  const reply = [200, buildPage([buildRoute({ name: 'Arcalís' })])];
  apiStub.onGet('/routes').reply(() => new Promise(resolve => setTimeout(resolve, 2000, reply)));

  await restartApp(services);
  await advanceTime(600);
  expect(screen.getByText('La Rabassa')).toBeVisible();

  await advanceTime(2000);
  expect(screen.getByTestId('route-card')).toHaveTextContent(/Arcalís/);
});

test('continues a paged library from the cache when the connection is lost', async () => {
  const firstPage = { ...buildPage([ROUTES[0]]), nextCursor: 'next' };
  apiStub.onGet('/routes').reply(({ params }) => {
    if (params.limit) {
      return [200, buildPage(ROUTES)];
    }
    return params.cursor ? [502] : [200, firstPage];
  });
  await renderSignedInApp();

  fireEvent(screen.getByTestId('library-list'), 'endReached');

  expect(await screen.findByText('La Rabassa')).toBeVisible();
});

describe('a route whose latest analysis was not downloaded', () => {
  const summary = buildAnalysisSummary({
    id: 'analysis-2',
    createdAt: '2027-05-06T10:00:01Z',
    score: 1,
    worstFinding: { hazardType: 'closure', startDistanceM: 4200, text: 'Closed at km 4.2' },
  });
  const route = buildRoute({
    updatedAt: summary.createdAt,
    analysisSummary: summary,
    analysis: buildAnalysis(summary),
  });
  let services;

  beforeEach(async () => {
    ({ services } = await renderSignedInApp());
    stubLibrary({ routes: [route] });
    apiStub.onGet('/routes/route-1').reply(500);
    await restartApp(services);
    await act(async () => services.networkStatus.setOnline(false));
    await restartApp(services);
    await pressTestId('route-card');
  });

  test('says that a newer one exists, and what it found', () => {
    expect(screen.getByTestId('newer-analysis')).toHaveTextContent(
      /There's a newer analysis.*1\/5.*Closed at km 4\.2/,
    );
  });

  test('shows the newer one on reconnection', async () => {
    stubLibrary({ routes: [route] });

    await act(async () => services.networkStatus.setOnline(true));
    await advanceTime();

    expect(screen.getByTestId('route-score')).toHaveTextContent('1/5');
    expect(screen.queryByTestId('newer-analysis')).toBeNull();
  });
});

test('a new pace renews the cached routes', async () => {
  const { services } = await renderSignedInApp();
  stubLibrary({ routes: [buildRoute({ durationS: 1200 })] });

  await act(async () =>
    storeUser(buildUser({ appliedPace: { roadSpeedKmh: 30, gravelSpeedKmh: 15 } })),
  );
  await advanceTime();

  const actual = await createFileCache(services, 'user-1').readEntry(getRouteEntry('route-1'));
  expect(actual.durationS).toBe(1200);
});

test('a change made while the library is still refreshing reaches the cache', async () => {
  async function undoDetour(updatedAt) {
    const route = buildRoute({ canUndoDetour: true, updatedAt });
    stubLibrary({ routes: [route] });
    // Only the sync sends a limit, so the screen's own request stays pending.
    apiStub
      .onGet('/routes')
      .reply(({ params }) => (params.limit ? [200, buildPage([route])] : new Promise(() => {})));
    apiStub.onPost('/routes/route-1/undo-detour').reply(200, route);
    await pressTestId('route-menu', 'action-undo-detour');
  }
  const { services } = await openRouteScreen('RouteDetail', buildRoute({ canUndoDetour: true }));

  await undoDetour('2027-05-06T10:01:00Z');
  await undoDetour('2027-05-06T10:02:00Z');

  const actual = await createFileCache(services, 'user-1').readEntry(getRouteEntry('route-1'));
  expect(actual.updatedAt).toBe('2027-05-06T10:02:00Z');
});

test('deleting a route removes its cached copy', async () => {
  const { services } = await renderSignedInApp();
  apiStub.onDelete('/routes/route-1').reply(204);
  stubLibrary({ routes: [ROUTES[1]] });

  for (const testId of ['route-card-menu', 'route-action-delete', 'sheet-confirm']) {
    fireEvent.press(screen.getAllByTestId(testId)[0]);
    await advanceTime();
  }

  expect((await countStoredFiles(services)).cacheFileCount).toBe(4);
});

test('says so when the phone cannot store the routes', async () => {
  const services = createFakeServices();
  services.files.writeText = () => Promise.reject(new Error('disk is full'));

  await renderSignedInApp({ services });

  expect(screen.getByText(/Couldn't save your routes/)).toBeVisible();
});

test('signing out erases the cache and the pending imports', async () => {
  const { services } = await renderSignedInApp({ services: await createServicesWithImport() });

  await act(async () => endSession());
  await advanceTime();

  expect(await countStoredFiles(services)).toEqual({ cacheFileCount: 0, importFileCount: 0 });
});

test('a 401 keeps the cache and the pending imports', async () => {
  const { services } = await renderSignedInApp({ services: await createServicesWithImport() });
  apiStub.onGet('/me').reply(401, { code: 'unauthenticated', message: 'Sign in again' });

  await restartApp(services);

  expect(screen.getByTestId('session-expired')).toBeVisible();
  expect(await countStoredFiles(services)).toEqual({ cacheFileCount: 5, importFileCount: 2 });
});

test('a deleted account is erased at its next request', async () => {
  const { services } = await renderSignedInApp({ services: await createServicesWithImport() });

  apiStub.onGet('/me').reply(401, { code: 'account_deleted', message: 'Account deleted' });
  await restartApp(services);

  expect(await countStoredFiles(services)).toEqual({ cacheFileCount: 0, importFileCount: 0 });
});

test("another account's sign-in erases the cache and keeps the pending imports", async () => {
  const { services } = await renderSignedInApp({ services: await createServicesWithImport() });

  await act(async () => startSession({ token: buildToken(), user: buildUser({ id: 'user-2' }) }));
  await advanceTime();

  expect(await countStoredFiles(services)).toEqual({ cacheFileCount: 0, importFileCount: 2 });
});

test('an import with a damaged record keeps a card, from which it can be sent', async () => {
  const services = await createServicesWithImport();
  await services.files.writeText('documents/pending-imports/user-1/key-1.json', '{');
  await renderSignedInApp({ services });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();
  await advanceTime();

  const actual = apiStub.history.post.map(({ data }) => Object.fromEntries(data));
  expect(actual).toEqual([{ file: '<gpx/>', bikeType: 'road' }]);
});

test('another account neither sees nor sends a pending import', async () => {
  await renderSignedInApp({ services: await createServicesWithImport(), user: { id: 'user-2' } });

  expect(screen.queryByText('ride.gpx')).toBeNull();
  expect(apiStub.history.post).toEqual([]);
});

test('sends a pending import again 30 seconds after a server error', async () => {
  await renderSignedInApp({ services: await createServicesWithImport() });
  expect(await screen.findByText("Not sent yet. We'll keep trying.")).toBeVisible();
  apiStub.onPost('/routes').reply(201, ROUTES[0]);
  apiStub.onPost('/routes/route-1/analyse').reply(202, {});

  await advanceTime(30_100);

  expect(screen.getByText('“ride.gpx” is now in your library')).toBeOnTheScreen();
});

test('the sign-out sheet warns about an unsent import', async () => {
  const services = await createServicesWithImport();

  await renderComponent(<SignOutSheet isOpen onClose={() => {}} />, { services });

  expect(await screen.findByText("1 import hasn't been sent")).toBeOnTheScreen();
});
