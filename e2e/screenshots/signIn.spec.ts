import {
  backdateSession,
  createEmail,
  createWrongCode,
  readSignInCode,
  requestCodeThroughUi,
  storeSession,
} from '../support/accounts';
import { clickTestIds } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('sign-in steps', async ({ page, request, captureScreen }) => {
  const email = createEmail();
  await page.goto('/');
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await captureScreen('welcome');

  await page.getByTestId('sign-in-button').click();
  await captureScreen('email');

  await page.getByTestId('email-input').fill('marta@voral');
  await page.getByTestId('send-code-button').click();
  await captureScreen('email-invalid');

  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('send-code-button').click();
  await page.getByTestId('code-input').fill('482');
  await captureScreen('code');

  await page.getByTestId('code-input').fill(createWrongCode(await readSignInCode(request, email)));
  await expect(page.getByTestId('field-error')).toBeVisible();
  await captureScreen('code-wrong');
});

test('expired session', async ({ page, createRider, captureScreen }) => {
  await storeSession(page, backdateSession(await createRider(), 31));
  await page.goto('/');
  await expect(page.getByTestId('session-expired')).toBeVisible();
  await captureScreen('session-expired');
});

test('a new code', async ({ page, captureScreen }) => {
  await page.clock.install();
  await page.goto('/');
  await requestCodeThroughUi(page, createEmail());
  await page.clock.fastForward('00:31');
  await captureScreen('code-resend');

  await page.getByTestId('resend-code-button').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('code-resent');
});

test('deleted account', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await clickTestIds(page, 'tab-profile', 'delete-account-button', 'sheet-confirm');
  await expect(page.getByTestId('welcome-screen')).toBeVisible();
  await captureScreen('account-deleted');
});
