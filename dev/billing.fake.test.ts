import { createFakeServices } from '../jest/fakeServices';
import { createFakeBilling } from './billing.fake';

function createBilling(outcome, storage = createFakeServices().keyValueStorage) {
  return createFakeBilling(storage, () => outcome);
}

test('issues a receipt with the plan and the time of purchase', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);

  const { receipt } = await createBilling('success').purchase('annual');

  expect(receipt).toMatch(/^fake:annual:1800000000000:[0-9a-z]+$/);
});

test.each([
  ['cancel', 'cancelled'],
  ['failure', 'failed'],
])('reports the outcome %s as %s', async (outcome, expected) => {
  expect(await createBilling(outcome).purchase('monthly')).toEqual({ status: expected });
});

test('restores a purchase after a restart', async () => {
  const storage = createFakeServices().keyValueStorage;
  const { receipt } = await createBilling('success', storage).purchase('monthly');

  expect(await createBilling('success', storage).restore()).toEqual({
    status: 'restored',
    receipt,
  });
});

test('finds nothing to restore before a purchase', async () => {
  expect(await createBilling('success').restore()).toEqual({ status: 'notFound' });
});
