import { randomUUID } from 'node:crypto';

import { TEST_LOGINS } from '../support/accounts';
import { clickTestIds, closeSheet } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { stubReply } from '../support/stubs';

const NOT_FOUND = { code: 'not_found', message: '' };

test('blocking a rider', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await clickTestIds(page, 'tab-discover', 'selected-route-card', 'rider-link', 'rider-menu');
  await captureScreen('rider-menu');

  await clickTestIds(page, 'action-block');
  await captureScreen('block');

  await clickTestIds(page, 'sheet-confirm');
  await expect(page.getByTestId('rider-screen').getByTestId('unblock-button')).toBeVisible();
  await captureScreen('rider-blocked');

  await clickTestIds(page, 'back-button');
  await expect(page.getByTestId('unavailable-state')).toBeVisible();
  await captureScreen('route-unavailable');

  await clickTestIds(page, 'back-button', 'tab-profile', 'blocked-riders-row');
  await expect(page.getByTestId('rider-row')).toBeVisible();
  await captureScreen('blocked-riders');

  await clickTestIds(page, 'unblock-button');
  await expect(page.getByTestId('no-riders')).toBeVisible();
  await captureScreen('blocked-riders-empty');
});

test('a deleted rider', async ({ page, openApp, captureScreen }) => {
  await stubReply(page, 'api/riders/*', NOT_FOUND, 404);
  await openApp();
  await clickTestIds(page, 'tab-discover', 'selected-route-card', 'rider-link');
  await expect(page.getByTestId('unavailable-state')).toBeVisible();
  await captureScreen('rider-unavailable');
});

test('reports', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.moderator }));
  await clickTestIds(page, 'tab-profile', 'reports-row');
  await expect(page.getByTestId('report-card').first()).toBeVisible();
  await captureScreen('reports');

  await clickTestIds(page, 'hide-report-button');
  await captureScreen('reports-hide');
  await closeSheet(page);

  await stubReply(page, 'api/reports*', { items: [], nextCursor: null });
  await page.reload();
  await clickTestIds(page, 'tab-profile', 'reports-row');
  await expect(page.getByTestId('no-reports')).toBeVisible();
  await captureScreen('reports-empty');
});

test('notices of hidden items', async ({ page, openApp, captureScreen }) => {
  const items = [
    { targetType: 'route', text: '' },
    { targetType: 'comment', text: 'Venc rodes de carboni, gairebé noves.' },
  ].map(item => ({ ...item, id: randomUUID(), routeName: 'La Rabassa', createdAt: new Date() }));
  await stubReply(page, 'me/notifications*', { items, nextCursor: null });
  await openApp();
  await clickTestIds(page, 'tab-profile');
  await expect(page.getByTestId('moderation-notice')).toHaveCount(2);
  await captureScreen('notices');
});
