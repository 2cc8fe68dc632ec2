import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Starts on Library, and resolves once the route's map is drawn. */
export async function openRouteDetail(page: Page, routeName: string) {
  await page.getByTestId('library-search').fill(routeName);
  await page.getByTestId('route-card').getByText(routeName, { exact: true }).click();
  await waitForMap(page, 'route-map');
}

export async function waitForMap(page: Page, testId: string) {
  await expect(page.getByTestId(testId).last().locator('[data-map-state="idle"]')).toBeVisible();
}

export async function chooseRouteAction(page: Page, actionTestId: string) {
  await page.getByTestId('route-menu').click();
  await page.getByTestId(actionTestId).click();
}
