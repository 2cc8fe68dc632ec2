import type { Page } from '@playwright/test';

export async function setOffline(page: Page, isOffline: boolean) {
  await page.evaluate(value => window.voralPreview.setOffline(value), isOffline);
}

/** Presses a corner of the backdrop, because the sheet may cover its centre. */
export async function closeSheet(page: Page) {
  await page.getByTestId('sheet-backdrop').click({ position: { x: 10, y: 10 } });
}
