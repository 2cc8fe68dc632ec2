import type { Page } from '@playwright/test';

import { setOffline } from './controls';
import { expect } from './fixtures';
import { shareFile } from './importFlow';

export function getLibrary(page: Page) {
  return page.getByTestId('library-screen');
}

export function getRouteCards(page: Page) {
  return getLibrary(page).getByTestId('route-card');
}

/** Starts on a Library that is short enough to show its footer. */
export async function restartOfflineOnceCached(page: Page) {
  await expect(page.getByTestId('cache-complete')).toBeVisible();
  await setOffline(page, true);
  await page.reload();
}

/** Hands `text` to the app as another app would, and confirms the import. */
export async function importSharedFile(page: Page, fileName: string, text: string) {
  await shareFile(page, fileName, text);
  await page.getByTestId('import-submit-button').click();
}
