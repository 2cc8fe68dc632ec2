import type { Route } from '../../src/lib/api.gen';
import { TEST_LOGINS } from '../support/accounts';
import { closeSheet, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseRouteAction, openRouteDetail } from '../support/routeDetail';
import { readSample, uploadGpx } from '../support/routes';

test.describe('sample routes', () => {
  test.beforeEach(async ({ createRider, openApp }) => {
    await openApp(await createRider({ email: TEST_LOGINS.trial }));
  });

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

    await page.getByTestId('panel-handle').click();
    await page.getByTestId('changes-card').click();
    await captureScreen('changes');

    await page.getByTestId('open-previous-analysis').click();
    await expect(page.getByTestId('banner-past')).toBeVisible();
    await captureScreen('past');
  });

  for (const [state, routeName] of Object.entries({
    partial: "D'Ordino a la Seu d'Urgell",
    'no-score': 'Volta als Àngels',
    old: 'La Rabassa i la Gallina',
  })) {
    test(`${state} analysis`, async ({ page, captureScreen }) => {
      await openRouteDetail(page, routeName);
      await captureScreen(state);
    });
  }

  for (const status of ['analysing', 'failed']) {
    test(`${status}, without elevation`, async ({ page, captureScreen }) => {
      await page.route('**/api/routes/*', async request => {
        const route: Route = await (await request.fetch()).json();
        route.profile.elevationsM.fill(null);
        await request.fulfill({ json: { ...route, status, gainM: null } });
      });
      await openRouteDetail(page, "Port d'Envalira");
      await captureScreen(`${status}-without-elevation`);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }

  test('offline', async ({ page, captureScreen }) => {
    await openRouteDetail(page, "Port d'Envalira");
    await setOffline(page, true);
    await captureScreen('offline');

    await page.getByTestId('route-menu').click();
    await captureScreen('offline-menu');
  });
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
