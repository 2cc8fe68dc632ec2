import { createEmail, signInThroughUi, TEST_LOGINS } from '../support/accounts';
import { closeSheet, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  addStorePurchase,
  failReceiptDelivery,
  openPaywall,
  setBillingOutcome,
} from '../support/profile';

test('profile in the trial', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.trial }));
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('follower-count')).toContainText(/\d/);
  await captureScreen('profile-trial');

  await page.getByTestId('about-row').click();
  await captureScreen('about');
});

test('profile sheets', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.getByTestId('tab-profile').click();
  for (const [name, testId] of Object.entries({
    name: 'profile-identity',
    speed: 'road-speed-row',
    units: 'units-row',
    language: 'language-row',
    appearance: 'appearance-row',
    'sign-out': 'sign-out-button',
  })) {
    await page.getByTestId(testId).click();
    await captureScreen(`sheet-${name}`);
    await closeSheet(page);
  }
});

test('profile of a moderator', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.moderator }));
  await page.getByTestId('tab-profile').click();
  await captureScreen('profile-premium');
  await page.getByTestId('delete-account-button').scrollIntoViewIfNeeded();
  await captureScreen('profile-account');
});

test('a free rider with a long name', async ({ page, createRider, openApp, captureScreen }) => {
  const rider = await createRider();
  const displayName = 'Maria Montserrat Puigdomènech i Vilanova';
  await rider.api.patch('me', { data: { displayName, roadSpeedKmh: 30 } });
  await rider.api.post('dev/expire-trial', { data: { email: rider.user.email } });
  await openApp(rider);
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('road-speed-row')).toContainText('Premium');
  await captureScreen('profile-free');

  await setOffline(page, true);
  await captureScreen('profile-offline');
  await page.getByTestId('subscription-card').click();
  await captureScreen('paywall-offline');
});

test('paywall with the quota used', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp(await createRider({ email: TEST_LOGINS.free }));
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('road-speed-row').click();
  await captureScreen('paywall-free');
});

for (const [status, testId] of [
  ['unavailable', 'checkout-notice'],
  ['pending', 'restore-button'],
  ['error', 'error-state'],
] as const) {
  test(`paywall with the store status ${status}`, async ({ page, openApp, captureScreen }) => {
    await openApp();
    await page.evaluate(value => window.voralPreview.setStoreStatus(value), status);
    await openPaywall(page);
    await expect(page.getByTestId(testId)).toBeVisible();
    await captureScreen(`paywall-store-${status}`);
  });
}

test('failed purchases', async ({ page, createRider, openApp, captureScreen }) => {
  await openApp();
  await openPaywall(page);
  await captureScreen('paywall-trial');

  await page.getByTestId('restore-button').click();
  await captureScreen('paywall-nothing-to-restore');

  const otherRider = await createRider();
  await otherRider.api.post('me/subscription', { data: { receipt: await addStorePurchase(page) } });
  await page.getByTestId('restore-button').click();
  await expect(page.getByTestId('checkout-notice')).toContainText('Premium');
  await captureScreen('paywall-refused');

  await setBillingOutcome(page, 'failure');
  await page.getByTestId('buy-button').click();
  await captureScreen('paywall-failure');

  await setBillingOutcome(page, 'cancel');
  await page.getByTestId('buy-button').click();
  await captureScreen('paywall-cancelled');

  await setBillingOutcome(page, 'success');
  await page.getByTestId('buy-button').click();
  await expect(page.getByTestId('toast')).toBeVisible();
  await captureScreen('profile-subscribed');
});

test('a delayed purchase', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openPaywall(page);
  await failReceiptDelivery(page);
  await page.getByTestId('buy-button').click();
  await expect(page.getByTestId('activate-button')).toBeVisible();
  await captureScreen('paywall-undelivered');

  await page.unrouteAll();
  await page.reload();
  await page.getByTestId('tab-profile').click();
  await expect(page.getByTestId('subscription-card')).toContainText(/an+ual/);
  await page.getByTestId('delete-account-button').click();
  await captureScreen('sheet-delete-account');

  await page.getByTestId('sheet-cancel').click();
  await page.getByTestId('subscription-card').click();
  await captureScreen('paywall-premium');
});

test('name prompt', async ({ page, captureScreen }) => {
  await page.goto('/');
  await signInThroughUi(page, createEmail(), { skipsName: false });
  await expect(page.getByTestId('sheet-input')).toBeFocused();
  await page.keyboard.type('Marta Serra');
  await captureScreen('sheet-name-prompt');
});
