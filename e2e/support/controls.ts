import { expect, type Locator, type Page } from '@playwright/test';

export async function setOffline(page: Page, isOffline: boolean) {
  await page.evaluate(value => window.voralPreview.setOffline(value), isOffline);
}

/** Presses a corner of the backdrop, because the sheet may cover its centre. */
export async function closeSheet(page: Page) {
  await page.getByTestId('sheet-backdrop').click({ position: { x: 10, y: 10 } });
  await expect(page.getByTestId('sheet-backdrop')).toBeHidden();
}

/** Clicks the first visible match of each test ID, in order. */
export async function clickTestIds(page: Page, ...testIds: string[]) {
  for (const testId of testIds) {
    await page.getByTestId(testId).filter({ visible: true }).first().click();
  }
}

export function scrollToCenter(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: 'center' }));
}
