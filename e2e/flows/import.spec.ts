import type { Page } from '@playwright/test';

import { createEmail, signInThroughUi } from '../support/accounts';
import { setOffline } from '../support/controls';
import { expect, test, type TestRider } from '../support/fixtures';
import {
  chooseFile,
  chooseSample,
  EMPTY_GPX,
  openImport,
  SAMPLE_FILE_NAME,
  shareFile,
  submitImport,
  WIKILOC_SENTENCE,
} from '../support/importFlow';
import { createAnalysedRoute, listRoutes, readSample } from '../support/routes';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('acceptance check 3: an empty GPX is not recognised and creates no route', async ({
  page,
  openApp,
}) => {
  const rider = await openApp();

  await chooseFile(page, 'empty.gpx', EMPTY_GPX);

  await expect(page.getByRole('heading', { name: 'File not recognised' })).toBeVisible();
  await expect(page.getByText('It has no track points.')).toBeVisible();
  expect(await listRoutes(rider)).toEqual([]);
});

test.describe('after three free analyses', () => {
  let rider: TestRider;

  test.beforeEach(async ({ page, createRider, openApp }) => {
    rider = await createRider({ hasExpiredTrial: true });
    for (const fileName of ['la-rabassa.gpx', 'arcalis.gpx', 'pal-botella.gpx']) {
      await createAnalysedRoute(rider, fileName);
    }
    await openApp(rider);
    await chooseSample(page, rider);
    await getButton(page, 'Analyse route').click();
  });

  test('acceptance check 4: a fourth opens Paywall and the route stays pending', async ({
    page,
  }) => {
    await expect(page.getByTestId('paywall-screen')).toBeVisible();
    expect((await listRoutes(rider))[0]).toMatchObject({ status: 'pending' });
  });

  test('a purchase leads on to the analysed route', async ({ page }) => {
    await page.getByTestId('buy-button').click();

    await expect(page.getByTestId('route-detail-screen')).toContainText('Beixalís');
    expect(await listRoutes(rider)).toHaveLength(4);
  });
});

test('a re-analysis returns to the same Route Detail', async ({ page, createRider, openApp }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await openApp(rider);
  const detail = page.getByTestId('route-detail-screen');
  await page.getByTestId('route-card').click();
  await page.getByTestId('route-menu').click();

  await Promise.all([
    page.waitForRequest('**/progress'),
    page.getByTestId('action-reanalyse').click(),
  ]);
  await detail.getByTestId('back-button').click();

  await expect(detail).toHaveCount(0);
  await expect(page.getByTestId('route-card')).toBeVisible();
});

test('an upload whose reply is lost gives one analysed route', async ({ page, openApp }) => {
  const rider = await openApp();
  await chooseSample(page, rider);
  await page.route(
    '**/api/routes',
    async route => {
      // The server gets the same file under the same key, and the app gets no reply.
      const buffer = Buffer.from(await readSample(rider, SAMPLE_FILE_NAME));
      await rider.api.post('routes', {
        headers: { 'Idempotency-Key': route.request().headers()['idempotency-key'] ?? '' },
        multipart: { bikeType: 'road', file: { name: 'a.gpx', mimeType: 'text/xml', buffer } },
      });
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Analyse route').click();

  await expect(page.getByTestId('route-card').getByTestId('score-badge')).toBeVisible();
  expect(await listRoutes(rider)).toMatchObject([{ status: 'analysed' }]);
});

test('a renamed gravel import reaches Route Detail over the progress socket', async ({
  page,
  openApp,
}) => {
  const rider = await openApp();
  // The analysis could otherwise end before the socket opens.
  await page.route(
    '**/progress',
    route =>
      route.fulfill({
        json: { status: 'analysing', roads: 'running', incidents: 'waiting', weather: 'waiting' },
      }),
    { times: 1 },
  );
  await chooseSample(page, rider);
  await page.getByTestId('bike-type-gravel').click();
  await page.getByTestId('import-rename-button').click();
  await page.getByTestId('sheet-input').fill('Anada & tornada <2>');
  await page.getByTestId('sheet-submit').click();
  const socketMessages: string[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => socketMessages.push(String(payload))),
  );

  await submitImport(page);

  expect(socketMessages.at(-1)).toContain('"status":"analysed"');
  expect(await listRoutes(rider)).toMatchObject([
    { name: 'Anada & tornada <2>', bikeType: 'gravel', status: 'analysed' },
  ]);
});

test('a duplicate leads to the route in the library', async ({ page, createRider, openApp }) => {
  const rider = await createRider();
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME, { name: 'Saturday loop' });
  await openApp(rider);
  await chooseSample(page, rider);

  await getButton(page, 'Open that route').click();

  await expect(page.getByTestId('route-detail-screen')).toContainText('Saturday loop');
});

test('a Wikiloc link leads through the download to an analysed route', async ({
  page,
  openApp,
}) => {
  const rider = await openApp();
  await openImport(page);
  await page.getByTestId('source-wikiloc').click();
  await page.getByLabel('Wikiloc link').fill(WIKILOC_SENTENCE);

  await getButton(page, 'Open on Wikiloc').click();
  await getButton(page, 'Download').click();
  await expect(page.getByTestId('import-candidate')).toContainText('From Wikiloc');
  await submitImport(page);

  expect(await listRoutes(rider)).toMatchObject([{ source: 'wikiloc', status: 'analysed' }]);
});

test('a Wikiloc link saved offline is imported as gravel after a restart', async ({
  page,
  openApp,
}) => {
  const rider = await openApp();
  await expect(page.getByText('No routes yet')).toBeVisible();
  await setOffline(page, true);
  await openImport(page);
  await page.getByTestId('source-wikiloc').click();
  await page.getByLabel('Wikiloc link').fill(WIKILOC_SENTENCE);
  await getButton(page, 'Save the link').click();
  await expect(page.getByTestId('saved-link-card')).toContainText('Waiting for a connection');
  await setOffline(page, false);
  await page.reload();

  await getButton(page, 'Continue').click();
  await getButton(page, 'Open on Wikiloc').click();
  await getButton(page, 'Download').click();
  await page.getByTestId('bike-type-gravel').click();
  await submitImport(page);

  expect(await listRoutes(rider)).toMatchObject([{ source: 'wikiloc', bikeType: 'gravel' }]);
  await expect(page.getByTestId('saved-link-card')).toHaveCount(0);
});

test('a file without an extension, shared while signed out, survives sign-in', async ({
  page,
  createRider,
}) => {
  const gpx = await readSample(await createRider(), SAMPLE_FILE_NAME);
  await page.goto('/');
  await expect(page.getByTestId('welcome-screen')).toBeVisible();

  await shareFile(page, 'DOC-20270506-WA0003', gpx);
  await signInThroughUi(page, createEmail());

  await expect(page.getByTestId('import-candidate')).toContainText('Beixalís');
});
