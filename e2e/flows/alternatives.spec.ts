import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import { chooseRouteAction, test } from '../support/routeDetail';
import { fetchRoute } from '../support/routes';

const SAMPLE_WITH_CLOSURE = 'volta-coll-ordino.gpx';

async function applyDetourAroundClosure(page: Page) {
  await page.getByTestId('panel-handle').click();
  await page.getByTestId('hazard-row-closure').click();
  await page.getByRole('button', { name: 'Find a safer way' }).click();
  await page.getByRole('button', { name: 'Apply this detour' }).click();
  await expect(page.getByTestId('alternatives-screen')).toBeHidden();
}

test('acceptance check 7: a detour around a closure changes the track, keeps the score and adds to the history', async ({
  page,
  openSample,
}) => {
  const { rider, route: original } = await openSample(SAMPLE_WITH_CLOSURE);

  await applyDetourAroundClosure(page);

  const actual = await fetchRoute(rider, original.id);
  expect(actual.polylines).not.toEqual(original.polylines);
  expect(actual.score).toBeGreaterThanOrEqual(original.score!);
  // The sample's score is the minimum, so only the weighted sum can show a worse result.
  expect(actual.analysis!.scoreBreakdown!.weightedSum).toBeLessThan(
    original.analysis!.scoreBreakdown!.weightedSum,
  );
  await expect(page.getByTestId('hazard-list')).not.toContainText('Road closures');
  await chooseRouteAction(page, 'route-action-history');
  await expect(page.getByTestId('history-card')).toHaveText([/Detour applied/, /First analysis/]);
});

test('Undo detour restores the track and its closure', async ({ page, openSample }) => {
  const { rider, route: original } = await openSample(SAMPLE_WITH_CLOSURE);
  await applyDetourAroundClosure(page);

  await chooseRouteAction(page, 'action-undo-detour');

  await expect(page.getByTestId('hazard-list')).toContainText('Road closures');
  expect((await fetchRoute(rider, original.id)).polylines).toEqual(original.polylines);
});
