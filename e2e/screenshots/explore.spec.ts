import { TEST_LOGINS } from '../support/accounts';
import { clickTestIds } from '../support/controls';
import { expect } from '../support/fixtures';
import { chooseRouteAction, openRouteDetail, openRouteScreen, test } from '../support/routeDetail';
import { stubReply } from '../support/stubs';

test.describe('sample routes', () => {
  test.beforeEach(async ({ createRider, openApp }) => {
    await openApp(await createRider({ email: TEST_LOGINS.trial }));
  });

  test('point sheet', async ({ page, captureScreen }) => {
    await openRouteDetail(page, 'Arcalís, anada i tornada');
    await page.getByTestId('elevation-profile').click({ position: { x: 110, y: 90 } });
    await captureScreen('point');

    await page
      .getByTestId('point-profile')
      .getByTestId(/profile-pin-.*tunnel/)
      .first()
      .click();
    await captureScreen('point-hazard');
  });

  test('layers', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Coll d'Ordino i Beixalís");
    for (const layer of ['weather', 'speedLimit', 'surface', 'roadType']) {
      await page.getByTestId('layers-button').click();
      await page
        .getByTestId(layer === 'roadType' ? 'map-base-satellite' : 'map-base-standard')
        .click();
      await page.getByTestId(`layer-${layer}`).click();
      await captureScreen(`layer-${layer}`);
    }
  });

  test('better start', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Coll d'Ordino i Beixalís");
    await page.getByTestId('panel-handle').click();
    await page.getByTestId('hazard-row-weather').first().click();
    await page.getByTestId('find-detour').click();
    await expect(page.getByTestId('better-start')).toBeVisible();
    await captureScreen('better-start');
  });

  test('ride-through', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Coll d'Ordino i Beixalís");
    await page.getByTestId('ride-through-button').click();
    await page.getByTestId('ride-speed-4').click();
    await page.getByTestId('ride-skip').click();
    await captureScreen('ride-through');
  });
});

test('locks and location', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.free }));
  await openRouteDetail(page, 'La Rabassa');
  await page.evaluate(() => window.voralPreview.setLocationOutcome('denied'));
  await page.getByTestId('locate-button').click();
  await captureScreen('location-refused');

  await page.evaluate(() => window.voralPreview.setLocationOutcome('granted'));
  await page.getByTestId('sheet-confirm').click();
  await captureScreen('location-far');

  await page.getByTestId('layers-button').click();
  await captureScreen('layers-locked');
});

test('alternatives', async ({ page, openSample, captureScreen }) => {
  await openSample('volta-coll-ordino.gpx');
  await chooseRouteAction(page, 'action-alternatives');

  async function chooseHazard(type: string) {
    await page.getByTestId('choose-hazard').click();
    await page.getByTestId('hazard-choice-sheet').getByTestId(`hazard-row-${type}`).first().click();
  }

  await chooseHazard('closure');
  await expect(page.getByTestId('apply-detour')).toBeVisible();
  await captureScreen('alternatives');

  await chooseHazard('dangerous_road');
  await expect(page.getByTestId(/no-alternatives|apply-detour/)).toBeVisible();
  await captureScreen('alternatives-none');

  await page.getByTestId('choose-hazard').click();
  await captureScreen('alternatives-hazards');
});

test('alternatives for a hazard that a re-analysis removes', async ({
  page,
  openSample,
  captureScreen,
}) => {
  const { route } = await openSample('volta-coll-ordino.gpx');
  await clickTestIds(page, 'panel-handle', 'hazard-row-closure');
  const hazards = route.analysis?.hazards.filter(({ type }) => type !== 'closure');
  await stubReply(page, `api/routes/${route.id}`, {
    ...route,
    analysis: { ...route.analysis, hazards },
  });
  await stubReply(
    page,
    'hazards/*/alternatives',
    { code: 'analysis_stale', message: 'Stale' },
    409,
  );
  await clickTestIds(page, 'find-detour');
  await expect(page.getByTestId('hazard-gone')).toBeVisible();
  await captureScreen('alternatives-hazard-gone');
});

test('locked alternatives', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await openApp(await createRider({ email: TEST_LOGINS.free }));
  await openRouteScreen(page, rider, 'Alternatives');
  await page.getByTestId('paywall-screen').getByTestId('back-button').click();
  await expect(page.getByTestId('premium-lock')).toBeVisible();
  await captureScreen('alternatives-locked');
});
