import type { Page } from '@playwright/test';

import type { Analysis, Route } from '../../src/lib/api.gen';
import { MAP_TIMEOUT_MS } from './environment';
import { test as baseTest, expect, type TestRider } from './fixtures';
import { createAnalysedRoute, listRoutes } from './routes';
import { transformReplies } from './stubs';

interface Fixtures {
  /** Opens Route Detail on a sample that a new rider has analysed. */
  openSample(fileName: string): Promise<{ rider: TestRider; route: Route }>;
}

export const test = baseTest.extend<Fixtures>({
  openSample: ({ page, createRider, openApp }, provideFixture) =>
    provideFixture(async fileName => {
      const rider = await createRider();
      const route = await createAnalysedRoute(rider, fileName);
      await openApp(rider);
      await openRouteDetail(page, route.name);
      return { rider, route };
    }),
});

/** Starts on Library, and resolves once the route's map is drawn. */
export async function openRouteDetail(page: Page, routeName: string) {
  await page.getByTestId('library-search').fill(routeName);
  // The card moves when the search's result arrives.
  await expect(page.getByTestId('route-card').filter({ hasNotText: routeName })).toHaveCount(0);
  await page.getByTestId('route-card').getByText(routeName, { exact: true }).click();
  await waitForMap(page, 'route-map');
}

/** Opens `screenName` on the rider's newest route, without passing through Route Detail. */
export async function openRouteScreen(
  page: Page,
  rider: TestRider,
  screenName: 'Alternatives' | 'RideThrough',
) {
  const [route] = await listRoutes(rider);
  await page.evaluate(({ name, routeId }) => window.voralPreview.openRouteScreen(name, routeId), {
    name: screenName,
    routeId: route!.id,
  });
}

export async function waitForMap(page: Page, testId: string) {
  await expect(page.getByTestId(testId).last().locator('[data-map-state="idle"]')).toBeVisible({
    timeout: MAP_TIMEOUT_MS,
  });
}

export async function chooseRouteAction(page: Page, actionTestId: string) {
  await page.getByTestId('route-menu').click();
  await page.getByTestId(actionTestId).click();
}

export async function expectTrackOnMap(page: Page) {
  await expect(page.getByTestId('route-map').locator('[data-has-polylines="true"]')).toBeVisible({
    timeout: MAP_TIMEOUT_MS,
  });
}

/** Changes every route that the server returns, for a state that it can't be put in. */
export function transformRouteReplies(page: Page, transformRoute: (route: Route) => object) {
  return transformReplies(page, '**/api/routes/*', transformRoute);
}

export function overrideAnalysis(page: Page, overrides: Partial<Analysis>) {
  return transformRouteReplies(page, route => ({
    ...route,
    analysis: route.analysis && { ...route.analysis, ...overrides },
  }));
}
