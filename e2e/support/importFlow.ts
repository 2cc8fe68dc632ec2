import type { Page } from '@playwright/test';

import { expect, type TestRider } from './fixtures';
import { readSample } from './routes';

export const SAMPLE_FILE_NAME = 'ordino-beixalis.gpx';
export const EMPTY_GPX = '<?xml version="1.0"?><gpx version="1.1" creator="test"></gpx>';
export const WIKILOC_SENTENCE =
  '¡Mira esta ruta de @Wikiloc! https://loc.wiki/t/48151620?h=a1&wa=sc (Ordino 2027 (40 km))';

/** Starts on Library. */
export async function openImport(page: Page) {
  await page.getByTestId('import-button').first().click();
  await expect(page.getByTestId('import-screen')).toBeVisible();
}

/** Answers the open document picker. */
export async function pickFile(page: Page, name: string, text: string) {
  await page
    .getByLabel('Choose a file')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

/** Starts on Library and ends on Import, with the file chosen. */
export async function chooseFile(page: Page, name: string, text: string) {
  await openImport(page);
  await page.getByTestId('source-file').click();
  await pickFile(page, name, text);
}

export async function chooseSample(page: Page, rider: TestRider) {
  await chooseFile(page, SAMPLE_FILE_NAME, await readSample(rider, SAMPLE_FILE_NAME));
}

export async function shareFile(page: Page, name: string, text: string) {
  await page.evaluate(file => window.voralPreview.shareFile(file.name, file.text), { name, text });
}

/** The Strava stand-in's page, in the web view or in the browser. */
export function getConsentPage(page: Page) {
  return page.frameLocator('iframe[title="Web view"]');
}

/** Starts on Import and ends on Route Detail. */
export async function submitImport(page: Page) {
  await page.getByTestId('import-submit-button').click();
  await expect(page.getByTestId('route-detail-screen')).toBeVisible();
}
