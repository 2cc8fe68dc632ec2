import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '../support/accounts';
import {
  createComment,
  createUniqueText,
  openFollowedRoute,
  openPublishScreen,
  test,
} from '../support/community';
import { clickTestIds } from '../support/controls';
import { expect } from '../support/fixtures';
import { fetchRoute } from '../support/routes';

/** Starts on an open report sheet. */
async function submitReport(page: Page) {
  await page.getByTestId('option-spam').click();
  await page.getByTestId('sheet-submit').click();
  await expect(page.getByTestId('sheet-submit')).toBeHidden();
}

/** Starts on a moderator's Library, and decides the report whose card contains `text`. */
async function hideReportedItem(page: Page, text: string) {
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('reports-row').click();
  const reportCard = page.getByTestId('report-card').filter({ hasText: text });
  await reportCard.getByTestId('hide-report-button').click();
  const decisionReply = page.waitForResponse('**/decision');
  await page.getByTestId('sheet-confirm').click();
  await decisionReply;
  await expect(reportCard).toBeHidden();
}

test('a moderator hides a reported comment, and its author is told', async ({
  page,
  createRider,
  openApp,
  author,
  follower,
  publicRoute,
}) => {
  test.slow();
  const { text } = await createComment(author, publicRoute.id, createUniqueText('Cheap wheels'));
  await openApp(follower);
  await openFollowedRoute(page, publicRoute.name);
  await page.getByTestId('comment-menu').click();
  await page.getByTestId('action-report-comment').click();
  await submitReport(page);

  await openApp(await createRider({ email: TEST_LOGINS.moderator }));
  await hideReportedItem(page, text);

  await openApp(author);
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('moderation-notice')).toContainText(text);
  const commentsReply = await follower.api.get(`routes/${publicRoute.id}/comments`);
  expect((await commentsReply.json()).items).toEqual([]);
});

test('a moderator hides a reported route, and its author cannot publish it again', async ({
  page,
  createRider,
  openApp,
  author,
  follower,
  publicRoute,
}) => {
  test.slow();
  await openApp(follower);
  await openFollowedRoute(page, publicRoute.name);
  await page.getByTestId('report-route-button').click();
  await submitReport(page);

  await openApp(await createRider({ email: TEST_LOGINS.moderator }));
  await hideReportedItem(page, publicRoute.name);

  await expect(fetchRoute(follower, publicRoute.id)).rejects.toThrow('not_found');
  await openApp(author);
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('moderation-notice')).toContainText(publicRoute.name);
  await page.getByTestId('tab-library').click();
  await openPublishScreen(page, publicRoute.name);
  await expect(page.getByTestId('publication-refusal')).toContainText('Hidden by a moderator');
});

test("a blocked rider's route is unavailable until the rider is unblocked", async ({
  page,
  openApp,
  follower,
  publicRoute,
}) => {
  await openApp(follower);
  await openFollowedRoute(page, publicRoute.name);

  await clickTestIds(page, 'rider-link', 'rider-menu', 'action-block', 'sheet-confirm');
  await expect(page.getByTestId('rider-screen').getByTestId('unblock-button')).toBeVisible();
  await clickTestIds(page, 'back-button');
  await expect(page.getByTestId('unavailable-state')).toContainText('Route not available');
  await clickTestIds(page, 'back-button');
  await expect(page.getByTestId('empty-list')).toBeVisible();

  await clickTestIds(page, 'tab-profile', 'blocked-riders-row', 'unblock-button');
  await expect(page.getByTestId('no-riders')).toBeVisible();
  expect(await fetchRoute(follower, publicRoute.id)).toMatchObject({ isPublic: true });
});
