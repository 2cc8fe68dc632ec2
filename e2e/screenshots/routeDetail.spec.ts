import dayjs from 'dayjs';

import { TEST_LOGINS } from '../support/accounts';
import { clickTestIds, closeSheet, scrollToCenter, setOffline } from '../support/controls';
import { expect } from '../support/fixtures';
import {
  chooseRouteAction,
  openRouteDetail,
  overrideAnalysis,
  test,
  transformRouteReplies,
} from '../support/routeDetail';
import { readSample, uploadGpx } from '../support/routes';

test.describe('sample routes', () => {
  test.beforeEach(async ({ createRider, openApp }) => {
    await openApp(await createRider({ email: TEST_LOGINS.trial }));
  });

  test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

  test('panel and sheets', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Coll d'Ordino i Beixalís");
    await captureScreen('overview');

    await page.getByTestId('route-score').click();
    await captureScreen('score');
    await closeSheet(page);

    await page.getByTestId('route-menu').click();
    await captureScreen('menu');
    await closeSheet(page);

    await page.getByTestId('panel-handle').click();
    await captureScreen('expanded');
    await page.getByTestId('route-panel').evaluate(panel => (panel.scrollTop = panel.scrollHeight));
    await captureScreen('expanded-end');
  });

  test('changes and a past analysis', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Volta al Coll d'Ordino");
    await captureScreen('worst-finding');

    await page.getByTestId('changes-row').click();
    await captureScreen('changes');

    await page.getByTestId('open-previous-analysis').click();
    await expect(page.getByTestId('banner-past')).toBeVisible();
    await captureScreen('past');
  });

  for (const [state, routeName] of Object.entries({
    partial: "D'Ordino a la Seu d'Urgell",
    'no-score': 'Volta als Àngels',
    'no-hazards': 'La Rabassa',
  })) {
    test(`${state} analysis`, async ({ page, captureScreen }) => {
      await openRouteDetail(page, routeName);
      await captureScreen(state);

      await clickTestIds(page, 'panel-handle');
      await captureScreen(`${state}-expanded`);

      await clickTestIds(page, 'header-score');
      await captureScreen(`${state}-score`);
    });
  }

  test('old analysis', async ({ page, captureScreen }) => {
    await openRouteDetail(page, 'La Rabassa i la Gallina');
    await captureScreen('old');
  });

  test('outdated pace', async ({ page, captureScreen }) => {
    await overrideAnalysis(page, { isPaceOutdated: true });
    await openRouteDetail(page, 'Boscos de Pal i Coll de la Botella');
    await expect(page.getByTestId('banner-paceChanged')).toBeVisible();
    await captureScreen('pace-changed');
  });

  test('newer analysis', async ({ page, captureScreen }) => {
    await overrideAnalysis(page, {
      id: 'older',
      createdAt: dayjs().subtract(12, 'hour').toISOString(),
    });
    await openRouteDetail(page, "Port d'Envalira");
    await expect(page.getByTestId('newer-analysis')).toBeVisible();
    await captureScreen('newer');
  });

  test('many hazards', async ({ page, captureScreen }) => {
    await transformRouteReplies(page, ({ analysis, ...route }) => {
      const hazards = analysis?.hazards.flatMap(hazard => [
        hazard,
        { ...hazard, id: `${hazard.id}-copy` },
      ]);
      return { ...route, analysis: { ...analysis, hazards } };
    });
    await openRouteDetail(page, "Port d'Envalira");
    await clickTestIds(page, 'panel-handle');
    await captureScreen('many-hazards');
    await scrollToCenter(page.getByTestId('show-more-findings').first());
    await captureScreen('many-hazards-collapsed');
  });

  for (const status of ['analysing', 'failed']) {
    test(`${status}, without elevation`, async ({ page, captureScreen }) => {
      await transformRouteReplies(page, route => {
        route.profile.elevationsM.fill(null);
        return { ...route, status, gainM: null };
      });
      await openRouteDetail(page, "Port d'Envalira");
      await captureScreen(`${status}-without-elevation`);
    });
  }

  test('offline', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Port d'Envalira");
    await setOffline(page, true);
    await captureScreen('offline');

    await page.getByTestId('route-menu').click();
    await captureScreen('offline-menu');
    await closeSheet(page);

    await clickTestIds(page, 'layers-button');
    await captureScreen('offline-layers');
    await closeSheet(page);

    await clickTestIds(page, 'panel-handle', 'hazard-row-roadworks');
    await captureScreen('offline-point');
  });
});

test('first analysis', async ({ openSample, captureScreen }) => {
  await openSample('volta-coll-ordino.gpx');
  await captureScreen('first-analysis');
});

test('from pending to deleted', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  const name = 'Volta als Àngels des de Girona, passant per Madremanya i Santa Pellaia';
  const gpx = await readSample(rider, 'els-angels.gpx');
  const route = await uploadGpx(rider, gpx.replaceAll(/<ele>.*?<\/ele>/g, ''), { name });
  await openApp(rider);
  await openRouteDetail(page, name);
  await captureScreen('pending-without-elevation');

  await chooseRouteAction(page, 'action-bike-type');
  await captureScreen('bike-type');

  await page.reload();
  await expect(page.getByTestId('route-card')).toBeVisible();
  await rider.api.delete(`routes/${route.id}`);
  await page.getByTestId('route-card').click();
  await expect(page.getByTestId('route-deleted')).toBeVisible();
  await captureScreen('deleted');
});
