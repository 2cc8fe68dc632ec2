import { screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies, listIdempotencyKeys } from '../../jest/apiStub';
import { ANALYSE_PATH, leavePaywall, stubImport, stubProgress } from '../../jest/importSupport';
import { pressButton } from '../../jest/interactions';
import { getCurrentRoute } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { buildRoute } from '../../jest/routeBuilders';

beforeEach(stubImport);

/** Starts an analysis through the Retry button of a failed one. */
async function startAnalysis(user = {}) {
  stubProgress({ status: 'failed' });
  await renderSignedInApp({ user });
  await navigateTo('AnalysisProgress', { routeId: 'route-1' });
  await pressButton('Retry');
}

test('tells a free rider how many analyses are left before using one', async () => {
  await startAnalysis({ entitlement: 'free', analysesThisMonth: 1 });

  expect(screen.getByText('You have 2 left this month.')).toBeOnTheScreen();
  expect(getRequestBodies('post', ANALYSE_PATH)).toEqual([]);
});

test('requests the analysis once a free rider confirms', async () => {
  await startAnalysis({ entitlement: 'free' });

  await pressButton('Analyse route');

  expect(getRequestBodies('post', ANALYSE_PATH)).toEqual([{}]);
});

test('tells a free rider that the planned start will be replaced', async () => {
  apiStub
    .onGet('/routes/route-1')
    .reply(200, buildRoute({ plannedStartAt: '2027-05-08T06:00:00Z' }));

  await startAnalysis({ entitlement: 'free' });

  expect(screen.getByText(/not for the start you planned \(Sat 08:00\)/)).toBeOnTheScreen();
});

test("does not count last month's analyses", async () => {
  const quotaResetsAt = '2027-05-01T00:00:00Z';

  await startAnalysis({ entitlement: 'free', analysesThisMonth: 3, quotaResetsAt });

  expect(screen.getByText('You have 3 left this month.')).toBeOnTheScreen();
});

test('opens Paywall when the quota is used', async () => {
  await startAnalysis({ entitlement: 'free', analysesThisMonth: 3 });

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'analyses' } });
});

test('starts the analysis when the rider returns from Paywall subscribed', async () => {
  await startAnalysis({ entitlement: 'free', analysesThisMonth: 3 });

  await leavePaywall({ entitlement: 'premium' });

  expect(getRequestBodies('post', ANALYSE_PATH)).toEqual([{}]);
});

test('repeats the idempotency key after a lost reply', async () => {
  apiStub.onPost(ANALYSE_PATH).timeout();
  await startAnalysis();

  await pressButton('Retry');

  const [firstKey, secondKey] = listIdempotencyKeys(ANALYSE_PATH);
  expect(firstKey).toHaveLength(21);
  expect(secondKey).toBe(firstKey);
});

test('uses a new idempotency key after an accepted request', async () => {
  await startAnalysis();

  await pressButton('Retry');

  expect(new Set(listIdempotencyKeys(ANALYSE_PATH)).size).toBe(2);
});
