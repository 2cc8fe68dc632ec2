import { TEST_LOGINS } from '../support/accounts';
import { clickTestIds, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  chooseSample,
  EMPTY_GPX,
  getConsentPage,
  openImport,
  pickFile,
  SAMPLE_FILE_NAME,
  shareFile,
  WIKILOC_SENTENCE,
} from '../support/importFlow';
import { createAnalysedRoute, listRoutes, readSample } from '../support/routes';
import { holdRequests, stubReply } from '../support/stubs';

test('file import', async ({ page, openApp, captureScreen }) => {
  const rider = await openApp();
  await openImport(page);
  await captureScreen('sources');

  await shareFile(page, 'empty.gpx', EMPTY_GPX);
  await expect(page.getByTestId('import-failure')).toBeVisible();
  await captureScreen('not-recognised');

  await page.getByTestId('import-change-button').click();
  await pickFile(page, SAMPLE_FILE_NAME, await readSample(rider, SAMPLE_FILE_NAME));
  await expect(page.getByTestId('import-submit-button')).toBeEnabled();
  await captureScreen('preview');

  await page.getByTestId('import-rename-button').click();
  await captureScreen('rename');

  await setOffline(page, true);
  await shareFile(page, 'arcalis.gpx', await readSample(rider, 'arcalis.gpx'));
  await captureScreen('offline');
});

test('a slow and failed preview', async ({ page, openApp, captureScreen }) => {
  await stubReply(page, 'imports/preview', {}, 500);
  const releaseRequests = await holdRequests(page, '**/imports/preview');
  await chooseSample(page, await openApp());
  await captureScreen('preview-loading');

  releaseRequests();
  await expect(page.getByTestId('import-failure')).toBeVisible();
  await captureScreen('preview-error');
});

test('a free rider', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider({ hasExpiredTrial: true });
  await createAnalysedRoute(rider, SAMPLE_FILE_NAME);
  await openApp(rider);
  await openImport(page);
  await captureScreen('quota');

  const longName = 'Marxa cicloturista dels ports d’Andorra, recorregut llarg amb final a Ordino';
  const gpx = await readSample(rider, SAMPLE_FILE_NAME);
  await shareFile(page, `${longName}.gpx`, gpx.replace(/<name>.*?</g, `<name>${longName}<`));
  await expect(page.getByTestId('import-duplicate')).toBeVisible();
  await captureScreen('duplicate');

  await stubReply(page, 'progress', { status: 'failed' });
  await page.getByTestId('import-submit-button').click();
  await expect(page.getByTestId('retry-analysis-button')).toBeVisible();
  await captureScreen('progress-failed');

  await page.getByTestId('retry-analysis-button').click();
  await captureScreen('quota-confirmation');

  await openApp(await createRider({ email: TEST_LOGINS.free }));
  await openImport(page);
  await captureScreen('quota-used');
});

test('analysis progress', async ({ page, openApp, captureScreen }) => {
  const progress = {
    status: 'analysing',
    roads: 'checked',
    incidents: 'running',
    weather: 'waiting',
  };
  await page.routeWebSocket('**/progress/socket', socket => socket.close());
  await stubReply(page, 'progress', progress);
  await chooseSample(page, await openApp());
  await page.getByTestId('import-submit-button').click();
  await expect(page.getByTestId('step-roads')).toBeVisible();
  await captureScreen('progress');

  await stubReply(page, 'progress', {
    ...progress,
    roads: 'partial',
    incidents: 'unchecked',
    weather: 'running',
  });
  await expect(page.getByTestId('step-weather').locator('svg')).toBeVisible();
  await captureScreen('progress-unchecked');

  await setOffline(page, true);
  await captureScreen('progress-offline');

  await stubReply(page, 'progress', { status: 'pending' });
  await setOffline(page, false);
  await expect(page.getByTestId('retry-analysis-button')).toBeVisible();
  await captureScreen('progress-pending');
});

test('a slow and failed progress request', async ({ page, openApp, captureScreen }) => {
  await page.routeWebSocket('**/progress/socket', socket => socket.close());
  await stubReply(page, 'progress', {}, 500);
  const releaseRequests = await holdRequests(page, '**/progress');
  await chooseSample(page, await openApp());
  await page.getByTestId('import-submit-button').click();
  await expect(page.getByTestId('analysis-progress-screen')).toBeVisible();
  await captureScreen('progress-loading');

  releaseRequests();
  await expect(page.getByTestId('error-state')).toBeVisible();
  await captureScreen('progress-error');
});

test('Wikiloc steps', async ({ page, openApp, captureScreen }) => {
  const rider = await openApp();
  await openImport(page);
  await page.getByTestId('source-wikiloc').click();
  await captureScreen('wikiloc');

  await page.getByTestId('wikiloc-link-input').fill('https://loc.wiki/u/12');
  await captureScreen('wikiloc-not-trail');

  await page.evaluate(text => window.voralPreview.shareText(text), WIKILOC_SENTENCE);
  await captureScreen('wikiloc-recognised');

  await page.getByTestId('wikiloc-open-button').click();
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen('wikiloc-waiting');

  const metadata =
    '<metadata><link href="https://www.wikiloc.com/cycling-trails/ordino-1234"/></metadata>';
  const gpx = await readSample(rider, SAMPLE_FILE_NAME);
  await page.getByTestId('wikiloc-pick-button').click();
  await pickFile(
    page,
    SAMPLE_FILE_NAME,
    `<gpx creator="Wikiloc">${metadata}${gpx.slice(gpx.indexOf('<trk>'))}`,
  );
  await expect(page.getByTestId('import-submit-button')).toBeEnabled();
  await captureScreen('wikiloc-other-trail');
});

test('a Wikiloc link offline', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByTestId('empty-library')).toBeVisible();
  await setOffline(page, true);
  await openImport(page);
  await captureScreen('sources-offline');

  await page.evaluate(text => window.voralPreview.shareText(text), WIKILOC_SENTENCE);
  await captureScreen('wikiloc-offline');

  await clickTestIds(page, 'wikiloc-open-button');
  await expect(page.getByTestId('saved-link-card')).toBeVisible();
  await captureScreen('wikiloc-saved');

  await setOffline(page, false);
  await captureScreen('wikiloc-saved-online');

  await clickTestIds(page, 'saved-link-discard');
  await expect(page.getByTestId('toast-action')).toBeVisible();
  await captureScreen('wikiloc-discarded');
});

test('Strava consent', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openImport(page);
  await page.getByTestId('source-strava').click();
  await expect(page.getByTestId('strava-connect-button')).toBeVisible();
  await captureScreen('strava-connect');

  await page.getByTestId('strava-connect-button').click();
  const cancelButton = getConsentPage(page).getByRole('button', { name: 'Cancel' });
  await expect(cancelButton).toBeVisible();
  await captureScreen('strava-consent');

  await cancelButton.click();
  await expect(page.getByTestId('strava-warning')).toBeVisible();
  await captureScreen('strava-denied');
});

for (const [name, frameMessage] of Object.entries({
  'google-sign-in': { pageUrl: 'https://accounts.google.com/signin' },
  'load-error': { hasFailed: true },
})) {
  test(`Strava consent after ${name}`, async ({ page, openApp, captureScreen }) => {
    await openApp();
    await openImport(page);
    await clickTestIds(page, 'source-strava', 'strava-connect-button');
    await getConsentPage(page)
      .getByRole('button', { name: 'Cancel' })
      .evaluate((_button, message) => window.parent.postMessage(message, '*'), frameMessage);
    await expect(getConsentPage(page).owner()).toBeHidden();
    await captureScreen(`strava-${name}`);
  });
}

// The stand-in's one athlete can't be linked to the riders of two parallel projects.
test('Strava routes', async ({ page, language, createRider, openApp, captureScreen }) => {
  const rider = await createRider({ email: TEST_LOGINS.trial });
  const routes = await listRoutes(rider);
  const items = routes.map((route, index) => ({ ...route, isPrivate: index === 1 }));
  const connection = { isConfigured: true, isLinked: true, importedRouteCount: 3 };

  async function captureStrava(name: string, testId: string) {
    await page.getByTestId('source-strava').click();
    await expect(page.getByTestId(testId).first()).toBeVisible();
    await captureScreen(name);
    await page.getByTestId('strava-import-screen').getByTestId('back-button').click();
  }

  await stubReply(page, 'api/me', { ...rider.user, stravaLinked: true });
  await stubReply(page, 'strava/connection', { ...connection, hasPrivateScope: true });
  await stubReply(page, 'strava/routes', { items, nextCursor: null });
  await openApp(rider);
  await openImport(page);
  await captureStrava('strava-routes', 'strava-route');

  await stubReply(page, 'strava/routes/*/preview', { ...routes[0], source: 'strava' });
  await clickTestIds(page, 'source-strava', 'strava-route');
  await expect(page.getByTestId('bike-type-road')).toBeVisible();
  await captureScreen('strava-preview');
  await page.reload();
  await openImport(page);

  await stubReply(page, 'strava/routes?search=*', { items: [], nextCursor: null });
  await page.getByTestId('source-strava').click();
  await page.getByTestId('strava-search').fill('Tourmalet');
  await expect(page.getByTestId('strava-route')).toHaveCount(0);
  await captureScreen('strava-no-matches');
  await clickTestIds(page, 'back-button');

  await stubReply(page, 'strava/connection', { ...connection, hasPrivateScope: false });
  await stubReply(page, 'strava/routes', { items: [], nextCursor: null });
  await captureStrava('strava-empty', 'strava-partial-scope');

  const message = {
    ca: 'Strava limita les peticions de Voral. Torna-ho a provar d’aquí a 15 minuts.',
    es: 'Strava limita las peticiones de Voral. Vuelve a intentarlo en 15 minutos.',
    en: 'Strava is limiting Voral’s requests. Try again in 15 minutes.',
  }[language];
  await stubReply(page, 'strava/routes', { code: 'strava_rate_limited', message }, 429);
  await captureStrava('strava-rate-limited', 'strava-outage');

  await stubReply(page, 'strava/connection', { ...connection, isConfigured: false });
  await captureStrava('strava-unconfigured', 'strava-outage');

  await page.getByTestId('import-screen').getByTestId('back-button').click();
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('strava-settings-row').click();
  await expect(page.getByTestId('strava-delete-routes')).toBeVisible();
  await captureScreen('strava-disconnect');
});
