import type { Page } from '@playwright/test';

import type { BillingOutcome } from '../../dev/billing.fake';

export async function openPaywall(page: Page) {
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('subscription-card').click();
}

export async function setBillingOutcome(page: Page, billingOutcome: BillingOutcome) {
  await page.evaluate(outcome => window.voralPreview.setBillingOutcome(outcome), billingOutcome);
}

/** Gives the fake store a monthly purchase, as if made on another phone. Returns its receipt. */
export async function addStorePurchase(page: Page): Promise<string> {
  const receipt = `fake:monthly:${Date.now()}:${Math.random().toString(36).slice(2)}`;
  await page.evaluate(
    purchase => localStorage.setItem('preview:fakeBillingPurchase', purchase),
    JSON.stringify({ plan: 'monthly', receipt }),
  );
  return receipt;
}

export async function failReceiptDelivery(page: Page) {
  await page.route('**/api/me/subscription', route => route.fulfill({ status: 500 }));
}

export async function selectOption(page: Page, rowTestId: string, value: string) {
  await page.getByTestId(rowTestId).click();
  await page.getByTestId(`option-${value}`).click();
}
