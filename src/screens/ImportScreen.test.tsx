import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub, listIdempotencyKeys, listPosts } from '../../jest/apiStub';
import {
  ANALYSE_PATH,
  buildImportPreview,
  GPX_TEXT,
  leavePaywall,
  stubImport,
  stubProgress,
} from '../../jest/importSupport';
import { pressButton } from '../../jest/interactions';
import { advanceTime, getCurrentRoute, listStackScreens } from '../../jest/render';
import { navigateTo, renderSignedInApp, restartApp } from '../../jest/renderApp';

const USER_WITHOUT_QUOTA = { entitlement: 'free', analysesThisMonth: 3 };

let services;

beforeEach(stubImport);

async function openImport({ user, listId, isOnline = true } = {}) {
  ({ services } = await renderSignedInApp({ user }));
  await act(async () => services.networkStatus.setOnline(isOnline));
  await navigateTo('Import', { listId });
}

async function chooseFile(overrides = {}) {
  const file = services.files.addLocalFile('ride.gpx', GPX_TEXT);
  services.documentPicker.nextFile = { ...file, ...overrides };
  await pressButton(/GPX file/);
}

async function importFile(options) {
  await openImport(options);
  await chooseFile();
  await pressButton('Analyse route');
}

function getUploadedFields() {
  return Object.fromEntries(listPosts('/routes')[0].data);
}

test('previews the name, figures and map of the chosen file', async () => {
  await openImport();

  await chooseFile();

  expect(screen.getByLabelText("Map of Coll d'Ordino i Beixalís")).toBeVisible();
  expect(screen.getByText('44.7 km · 1,346 m ↑')).toBeVisible();
});

test("uploads the file with the rider's name, bike type and list", async () => {
  await openImport({ listId: 'list-1' });
  await chooseFile();
  fireEvent.press(screen.getByRole('radio', { name: /Gravel/ }));
  await pressButton(/Coll d'Ordino/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Club ride');
  await pressButton('Save');

  await pressButton('Analyse route');

  expect(getUploadedFields()).toEqual({
    file: GPX_TEXT,
    name: 'Club ride',
    bikeType: 'gravel',
    listId: 'list-1',
  });
});

test('gives way to Analysis Progress', async () => {
  await importFile();

  expect(listStackScreens()).toEqual(['Tabs', 'AnalysisProgress']);
});

test('requests the analysis although the rider left during the upload', async () => {
  let finishUpload;
  apiStub.onPost('/routes').reply(() => new Promise(resolve => (finishUpload = resolve)));
  await importFile();
  await pressButton('Back');

  finishUpload([201, { id: 'route-1' }]);
  await advanceTime();

  expect(listPosts(ANALYSE_PATH)).toHaveLength(1);
  expect(listStackScreens()).toEqual(['Tabs']);
});

test('remembers the bike type after a restart', async () => {
  await openImport();
  await chooseFile();
  fireEvent.press(screen.getByTestId('bike-type-gravel'));
  await pressButton('Analyse route');

  await restartApp(services);
  await navigateTo('Import');
  await chooseFile();

  expect(screen.getByRole('radio', { name: /Gravel/ })).toBeChecked();
});

test('opens the route that has the same track', async () => {
  const duplicate = { id: 'route-1', name: 'Saturday' };
  apiStub.onPost('/imports/preview').reply(200, buildImportPreview({ duplicate }));
  await openImport();
  await chooseFile();

  await pressButton('Open that route');

  expect(getCurrentRoute()).toMatchObject({ name: 'RouteDetail', params: { routeId: 'route-1' } });
});

test("shows the server's cause under File not recognised", async () => {
  const error = { code: 'file_not_recognised', message: 'Rejected', cause: 'It is cut short.' };
  apiStub.onPost('/imports/preview').reply(422, error);
  await openImport();

  await chooseFile();

  expect(screen.getByText('File not recognised')).toBeVisible();
  expect(screen.getByText('It is cut short.')).toBeVisible();
});

test('Retry repeats a preview that the server failed', async () => {
  apiStub.onPost('/imports/preview').reply(500, { code: 'internal', message: 'Server fault' });
  await openImport();
  await chooseFile();
  stubImport();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Analyse route' })).toBeEnabled();
});

test('says so when the picked file cannot be read', async () => {
  await openImport();
  services.documentPicker.pickFile = () => Promise.reject(new Error('provider failed'));

  await pressButton(/GPX file/);

  expect(screen.getByText(/Couldn't open that file/)).toBeOnTheScreen();
});

test('offers to analyse a stored route whose analysis was refused', async () => {
  apiStub.onPost(ANALYSE_PATH).reply(429, { code: 'analysis_queue_full', message: 'Busy' });
  stubProgress({ status: 'pending' });

  await importFile();

  expect(await screen.findByTestId('retry-analysis-button')).toHaveAccessibleName('Analyse route');
});

describe('quota', () => {
  const refuseAnalysis = () =>
    apiStub.onPost(ANALYSE_PATH).reply(402, { code: 'quota_exceeded', message: 'Quota used' });

  test.each([
    [1, '2 free analyses left this month'],
    [3, 'No free analyses left'],
  ])('after %d analyses a free rider reads "%s"', async (analysesThisMonth, expected) => {
    await openImport({ user: { entitlement: 'free', analysesThisMonth } });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('a rider on trial sees no quota', async () => {
    await openImport();

    expect(screen.queryByTestId('quota-banner')).toBeNull();
  });

  test('a refused import is stored', async () => {
    refuseAnalysis();

    await importFile({ user: USER_WITHOUT_QUOTA });

    expect(listPosts('/routes')).toHaveLength(1);
  });

  test('a refused import opens Paywall', async () => {
    refuseAnalysis();

    await importFile({ user: USER_WITHOUT_QUOTA });

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  test('closing Paywall leads to Library', async () => {
    refuseAnalysis();
    await importFile({ user: USER_WITHOUT_QUOTA });

    await leavePaywall(USER_WITHOUT_QUOTA);

    expect(getCurrentRoute().name).toBe('Library');
  });

  test('subscribing analyses the route without a second upload', async () => {
    refuseAnalysis();
    await importFile({ user: USER_WITHOUT_QUOTA });
    stubImport();

    await leavePaywall({ entitlement: 'premium' });

    expect(listStackScreens()).toEqual(['Tabs', 'AnalysisProgress']);
    expect(listPosts('/routes')).toHaveLength(1);
  });
});

describe('offline', () => {
  test.each([
    [0, /It's empty/],
    [10 * 1024 * 1024 + 1, /It's over 10 MB/],
  ])('rejects a file of %d bytes', async (sizeBytes, expected) => {
    await openImport({ isOnline: false });

    await chooseFile({ sizeBytes });

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('Library shows a small queued file under the name that it contains', async () => {
    await openImport({ isOnline: false });
    await chooseFile();

    await pressButton('Save and analyse later');

    expect(getCurrentRoute().name).toBe('Library');
    expect(await screen.findByText('Volta de dissabte')).toBeOnTheScreen();
  });

  test.each([100, 10 * 1024 * 1024])(
    'queues a file of %d bytes and leaves its name to the server',
    async sizeBytes => {
      await openImport({ isOnline: false });
      await chooseFile({ sizeBytes });
      await pressButton('Save and analyse later');

      await act(async () => services.networkStatus.setOnline(true));
      await advanceTime();

      expect(getUploadedFields()).toEqual({ file: GPX_TEXT, bikeType: 'road' });
    },
  );

  test('an upload whose reply is lost is repeated with the same key', async () => {
    apiStub.onPost('/routes').timeout();
    await importFile();
    stubImport();

    await advanceTime(5000);
    await advanceTime();

    const [firstKey, ...laterKeys] = listIdempotencyKeys('/routes');
    expect(laterKeys).toEqual([firstKey]);
  });
});
