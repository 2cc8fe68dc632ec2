import type { Locator, Page } from '@playwright/test';

import { TEST_LOGINS } from '../support/accounts';
import { clickTestIds, closeSheet, setOffline } from '../support/controls';
import { expect } from '../support/fixtures';
import {
  chooseRouteAction,
  openRouteDetail,
  openRouteScreen,
  overrideAnalysis,
  test,
} from '../support/routeDetail';
import { stubReply } from '../support/stubs';

const MAX_TIMER_DELAY_MS = 5_000;

/** Disables long timers, because a toast would expire before the map is drawn in both themes. */
function keepToastsVisible(page: Page) {
  return page.evaluate(maxDelayMs => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs = 0) =>
        delayMs > maxDelayMs ? 0 : startTimer(handler, delayMs),
    });
  }, MAX_TIMER_DELAY_MS);
}

/** Presses the distance axis, where no pin lies. `widthRatio` is from 0 to 1. */
async function pressProfile(profile: Locator, widthRatio: number) {
  const { width, height } = (await profile.boundingBox())!;
  await profile.click({ position: { x: widthRatio * (width - 1), y: height - 4 } });
}

test.describe('sample routes', () => {
  test.beforeEach(async ({ createRider, openApp }) => {
    await openApp(await createRider({ email: TEST_LOGINS.trial }));
  });

  test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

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
    await clickTestIds(page, 'layers-button');
    await captureScreen('layers');
    await closeSheet(page);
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

  test('no better start', async ({ page, captureScreen }) => {
    await stubReply(page, 'hazards/*/alternatives', { items: [], nextCursor: null });
    await openRouteDetail(page, "Coll d'Ordino i Beixalís");
    await clickTestIds(page, 'panel-handle', 'hazard-row-weather', 'find-detour');
    await expect(page.getByTestId('no-alternatives')).toBeVisible();
    await captureScreen('no-better-start');
  });

  test('an unchecked position after midnight', async ({ page, captureScreen }) => {
    await overrideAnalysis(page, { weatherFor: '2027-05-08T23:30:00+02:00' });
    await openRouteDetail(page, "D'Ordino a la Seu d'Urgell");
    await pressProfile(page.getByTestId('elevation-profile'), 0.85);
    await captureScreen('point-unchecked');

    await clickTestIds(page, 'close-point', 'ride-through-button');
    await pressProfile(page.getByTestId('ride-profile'), 0.85);
    await captureScreen('ride-through-unchecked');
  });

  test('ride-through', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Coll d'Ordino i Beixalís");
    await page.getByTestId('ride-through-button').click();
    await page.getByTestId('ride-speed-4').click();
    await page.getByTestId('ride-skip').click();
    await captureScreen('ride-through');

    await pressProfile(page.getByTestId('ride-profile'), 1);
    await captureScreen('ride-through-finished');
  });
});

test('locks and location', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.free }));
  await openRouteDetail(page, 'La Rabassa');
  await page.getByTestId('layers-button').click();
  await captureScreen('layers-locked');
  await closeSheet(page);

  await page.evaluate(() => window.voralPreview.setLocationOutcome('denied'));
  await page.getByTestId('locate-button').click();
  await captureScreen('location-refused');

  await page.evaluate(() => window.voralPreview.setLocationOutcome('granted'));
  await keepToastsVisible(page);
  await page.getByTestId('sheet-confirm').click();
  await captureScreen('location-far');
});

test('blocked location', async ({ page, openSample, captureScreen }) => {
  await openSample('la-rabassa.gpx');
  await page.evaluate(() => window.voralPreview.setLocationOutcome('blocked'));
  await clickTestIds(page, 'locate-button');
  await captureScreen('location-blocked');
});

test('applying a detour', async ({ page, openSample, captureScreen }) => {
  await openSample('volta-coll-ordino.gpx');
  await clickTestIds(page, 'panel-handle', 'hazard-row-closure', 'find-detour');
  await expect(page.getByTestId('apply-detour')).toBeVisible();
  await setOffline(page, true);
  await captureScreen('alternatives-offline');
  await setOffline(page, false);

  await keepToastsVisible(page);
  await page.route('**/alternatives/*/apply', request => request.fulfill({ status: 500 }), {
    times: 1,
  });
  await clickTestIds(page, 'apply-detour');
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('detour-failed');

  await clickTestIds(page, 'apply-detour');
  await expect(page.getByTestId('toast-action')).toBeVisible();
  await captureScreen('detour-applied');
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
