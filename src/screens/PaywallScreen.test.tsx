import { act, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildUser, PREMIUM_USER } from '../../jest/builders';
import { createFakeServices } from '../../jest/fakeServices';
import { pressTestId } from '../../jest/interactions';
import { advanceTime, getCurrentRoute } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { unavailableBilling } from '../services/billing';
import { useSessionStore } from '../stores/session';

const RECEIPT_PATH = '/me/subscription';

async function openPaywall({
  user = { entitlement: 'free' },
  billing,
  language = 'en',
  feature,
} = {}) {
  const services = createFakeServices();
  Object.assign(services.billing, billing);
  services.deviceLocale.languageTags = [language];
  await renderSignedInApp({ user, services });
  await navigateTo('Paywall', { feature });
  return services;
}

function acceptReceipts() {
  apiStub.onPost(RECEIPT_PATH).reply(200, buildUser(PREMIUM_USER));
}

const getNotice = () => screen.getByTestId('checkout-notice');

test('shows the trial days left', async () => {
  await openPaywall({ user: { entitlement: 'trial' } });

  expect(screen.getByText('9 trial days left')).toBeVisible();
});

test('shows the analyses used and their reset date', async () => {
  await openPaywall({ user: { entitlement: 'free', analysesThisMonth: 2 } });

  expect(screen.getByTestId('entitlement-status')).toHaveTextContent(
    /2 of 3 free analyses used.*1 Jun/,
  );
});

test('highlights the feature that led to it', async () => {
  await openPaywall({ feature: 'export' });

  expect(screen.getByTestId('highlighted-feature')).toHaveTextContent(/bike computer/);
});

test.each([
  ['en', /save 37%€2\.50 a month€29\.99/],
  ['ca', /estalvia un 37 %2,50 € al mes29,99 €/],
])('formats the annual price and saving in %s', async (language, expected) => {
  await openPaywall({ language });

  expect(screen.getByTestId('plan-annual')).toHaveTextContent(expected);
});

test('sends the receipt of the chosen plan', async () => {
  acceptReceipts();
  await openPaywall();

  await pressTestId('plan-monthly', 'buy-button');

  expect(getRequestBodies('post', RECEIPT_PATH)).toEqual([{ receipt: 'receipt-monthly' }]);
});

test('closes after a purchase', async () => {
  acceptReceipts();
  await openPaywall();

  await pressTestId('buy-button');

  expect(getCurrentRoute().name).toBe('Library');
});

test.each([
  ['is cancelled', async () => ({ status: 'cancelled' }), /haven't been charged/],
  ['fails', async () => ({ status: 'failed' }), /couldn't finish/],
  ['throws', () => Promise.reject(new Error('store is unreachable')), /couldn't finish/],
])('reports a purchase that %s', async (_outcome, purchase, expected) => {
  await openPaywall({ billing: { purchase } });

  await pressTestId('buy-button');

  expect(getNotice()).toHaveTextContent(expected);
});

test('reports that there is nothing to restore', async () => {
  await openPaywall();

  await pressTestId('restore-button');

  expect(getNotice()).toHaveTextContent(/Nothing to restore/);
});

test("shows the server's reason for refusing a receipt", async () => {
  apiStub.onPost(RECEIPT_PATH).reply(409, { code: 'receipt_in_use', message: 'Not yours.' });
  await openPaywall();

  await pressTestId('buy-button');

  expect(getNotice()).toHaveTextContent(/Not yours/);
});

describe('an undelivered receipt', () => {
  beforeEach(async () => {
    apiStub.onPost(RECEIPT_PATH).reply(500);
    const { billing } = await openPaywall();
    billing.entitlement = async () => ({ plan: 'annual', receipt: 'receipt-annual' });
    await pressTestId('buy-button');
  });

  test('prevents a second purchase, also on a reopened Paywall', async () => {
    await pressTestId('back-button');
    await navigateTo('Paywall');

    expect(getNotice()).toHaveTextContent(/Your purchase isn't lost/);
    expect(screen.queryByTestId('buy-button')).toBeNull();
  });

  test('is sent again on request', async () => {
    acceptReceipts();

    await pressTestId('activate-button');

    expect(useSessionStore.getState().user.entitlement).toBe('premium');
  });

  test('is sent again after Paywall has closed', async () => {
    await pressTestId('back-button');
    acceptReceipts();

    await advanceTime(5_000);

    expect(useSessionStore.getState().user.entitlement).toBe('premium');
  });
});

test('disables buying while offline', async () => {
  const { networkStatus } = await openPaywall();

  await act(async () => networkStatus.setOnline(false));

  expect(getNotice()).toHaveTextContent(/You're offline/);
  expect(screen.getByTestId('buy-button')).toBeDisabled();
});

test('offers no plan to a subscriber', async () => {
  await openPaywall({ user: PREMIUM_USER });

  expect(screen.getByText('You have Voral Premium')).toBeVisible();
  expect(screen.queryByTestId('plan-annual')).toBeNull();
});

test('lists the plans without selling them when billing is unavailable', async () => {
  await openPaywall({ billing: unavailableBilling });

  expect(getNotice()).toHaveTextContent(/Purchases are not available yet/);
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByTestId('buy-button')).toBeNull();
});
