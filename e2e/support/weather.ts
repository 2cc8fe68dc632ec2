import { expect, type Page } from '@playwright/test';

/** Starts on a Library that has one route. */
export async function openWeather(page: Page) {
  await page.getByTestId('route-card').click();
  await page.getByTestId('panel-handle').click();
  await page.getByTestId('weather-card').click();
  await expect(page.getByTestId('forecast-report')).toBeVisible();
}

/** Resolves once that start's forecast is shown. `dayIndex` 0 is today. */
export async function selectStart(
  page: Page,
  { dayIndex, hour }: { dayIndex: number; hour: number },
) {
  await page.getByTestId('start-day').nth(dayIndex).click();
  await page.getByTestId(`start-hour-${hour}`).click();
  await expect(page.getByTestId('forecast-heading')).toContainText(
    `${String(hour).padStart(2, '0')}:00 –`,
  );
}
