import { useMutation, useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub } from '../../../jest/apiStub';
import { buildToken, buildUser } from '../../../jest/builders';
import { advanceTime, getCurrentRoute, renderComponent } from '../../../jest/render';
import { apiClient } from '../../lib/client';
import { startSession } from '../../stores/session';
import { Button, QueryState, Skeleton, Text } from '.';

const QUOTA_EXCEEDED = { code: 'quota_exceeded', message: 'No analyses left.' };

function RouteName() {
  const query = useQuery({
    queryKey: ['name'],
    queryFn: async () => (await apiClient.get('/name')).data,
  });
  return (
    <QueryState query={query} skeleton={<Skeleton />}>
      {name => <Text>{name}</Text>}
    </QueryState>
  );
}

function SaveButton({ meta }) {
  const mutation = useMutation({ mutationFn: () => apiClient.put('/name'), meta });
  return <Button label="Save" onPress={() => mutation.mutate()} />;
}

async function pressSave(meta) {
  await renderComponent(<SaveButton meta={meta} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();
}

describe('a query', () => {
  test('shows a skeleton while loading', async () => {
    apiStub.onGet('/name').reply(() => new Promise(() => {}));

    await renderComponent(<RouteName />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('loads on Retry after an error', async () => {
    apiStub.onGet('/name').replyOnce(404, { code: 'not_found', message: 'No such route.' });
    apiStub.onGet('/name').replyOnce(200, 'La Rabassa');
    await renderComponent(<RouteName />);
    expect(screen.getByText('No such route.')).toBeVisible();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('La Rabassa')).toBeVisible();
  });

  test('loads by itself when an unreachable server is back', async () => {
    apiStub.onGet('/name').networkErrorOnce();
    apiStub.onGet('/name').replyOnce(200, 'La Rabassa');
    await renderComponent(<RouteName />);
    expect(screen.getByText("You're offline")).toBeVisible();

    await advanceTime(3_000);

    expect(await screen.findByText('La Rabassa')).toBeVisible();
  });

  test('waits for Retry after a second timeout', async () => {
    apiStub.onGet('/name').timeoutOnce();
    apiStub.onGet('/name').timeoutOnce();
    apiStub.onGet('/name').reply(() => new Promise(() => {}));
    await renderComponent(<RouteName />);

    await advanceTime(12_000);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('opens Paywall on a 402', async () => {
    apiStub.onGet('/name').reply(402, { code: 'premium_required', message: 'Premium only.' });

    await renderComponent(<RouteName />);

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  test("does not show the previous account's data", async () => {
    apiStub.onGet('/name').replyOnce(200, 'La Rabassa');
    await renderComponent(<RouteName />);
    expect(screen.getByText('La Rabassa')).toBeVisible();

    await act(async () => startSession({ token: buildToken(), user: buildUser({ id: 'user-2' }) }));

    expect(screen.queryByText('La Rabassa')).toBeNull();
  });
});

describe('a mutation', () => {
  test("shows the server's message in a toast", async () => {
    apiStub.onPut('/name').reply(409, { code: 'name_taken', message: 'That name is taken.' });

    await pressSave();

    expect(screen.getByRole('alert')).toHaveTextContent('That name is taken.');
  });

  test('opens Paywall when the quota is used', async () => {
    apiStub.onPut('/name').reply(402, QUOTA_EXCEEDED);

    await pressSave();

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'analyses' } });
  });

  test('leaves a 402 to a caller that handles errors', async () => {
    apiStub.onPut('/name').reply(402, QUOTA_EXCEEDED);

    await pressSave({ handlesErrors: true });

    expect(getCurrentRoute().name).toBe('Subject');
  });
});
