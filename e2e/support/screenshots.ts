import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { MAP_TIMEOUT_MS, projectDirectory } from './environment';

/** Longer than a closed sheet stays mounted. */
const SETTLE_DELAY_MS = 300;
/** Sheets and panels take this many frames to measure and position themselves. */
const LAYOUT_FRAME_COUNT = 3;

const textScale = Number(process.env.TEXT_SCALE ?? 1);

/** Saves the page as screenshots/SUBJECT/NAME.LANGUAGE-SCHEME.png; English also in dark. */
export async function saveScreenshots(page: Page, subject: string, name: string, language: string) {
  const colorSchemes = language === 'en' ? (['dark', 'light'] as const) : (['light'] as const);
  if (textScale !== 1) {
    await waitForLayout(page);
    await scaleText(page);
  }
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    await expect(page.locator('[data-map-state="busy"]:visible')).toHaveCount(0, {
      timeout: MAP_TIMEOUT_MS,
    });
    const fileName = `${name}.${language}-${colorScheme}.png`;
    await page.screenshot({ path: path.join(projectDirectory, 'screenshots', subject, fileName) });
  }
}

async function waitForLayout(page: Page) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(async frameCount => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

/** Imitates a phone's text size setting, which a browser lacks. Icons keep their size. */
async function scaleText(page: Page) {
  await page
    .locator(':is([dir="auto"], [dir="auto"] span):not([data-scaled])')
    .evaluateAll((elements, scale) => {
      // Children come first, so that an inherited size is read before it is scaled.
      for (const element of elements.reverse()) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (!fontFamily.includes('MaterialDesignIcons')) {
          element.style.fontSize = `calc(${fontSize} * ${scale})`;
          element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
          element.dataset.scaled = '';
        }
      }
    }, textScale);
}
