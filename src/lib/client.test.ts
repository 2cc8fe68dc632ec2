import { apiStub } from '../../jest/apiStub';
import { buildUser } from '../../jest/builders';
import { startSession, useSessionStore } from '../stores/session';
import { setLanguage } from '../stores/settings';
import { apiClient } from './client';
import { getErrorMessage } from './errors';

const UNAUTHENTICATED = { code: 'unauthenticated', message: 'Sign in.' };

function fetchErrorMessage() {
  return apiClient.get('/routes').catch(getErrorMessage);
}

beforeEach(() => {
  setLanguage('en');
  startSession({ token: 'first-token', user: buildUser() });
});

test('sends the token and the language with a timeout of 20 s', async () => {
  setLanguage('ca');

  await apiClient.get('/routes');

  expect(apiStub.history.get[0]).toMatchObject({
    timeout: 20_000,
    headers: { Authorization: 'Bearer first-token', 'Accept-Language': 'ca' },
  });
});

test.each([
  [409, { code: 'list_exists', message: 'That list exists.' }, 'That list exists.'],
  [502, '<html>Bad gateway</html>', "You're offline"],
  [403, '<html>Forbidden</html>', 'Something went wrong. Try again.'],
])('status %i with the body %j reads "%s"', async (status, body, expected) => {
  apiStub.onGet('/routes').reply(status, body);

  expect(await fetchErrorMessage()).toBe(expected);
});

test("reads the server's error when the request expects text", async () => {
  apiStub.onGet('/routes').reply(402, '{"code":"premium_required","message":"Premium only."}');

  await expect(apiClient.get('/routes', { responseType: 'text' })).rejects.toMatchObject({
    code: 'premium_required',
  });
});

test('a network error reads as offline', async () => {
  apiStub.onGet('/routes').networkError();

  expect(await fetchErrorMessage()).toBe("You're offline");
});

test('a timeout names its cause', async () => {
  apiStub.onGet('/routes').timeout();

  expect(await fetchErrorMessage()).toBe('The server took too long to answer. Try again.');
});

test('a 401 clears the token and keeps the user', async () => {
  apiStub.onGet('/routes').reply(401, UNAUTHENTICATED);

  await fetchErrorMessage();

  expect(useSessionStore.getState()).toMatchObject({ token: null, user: { id: 'user-1' } });
});

test('a late 401 for a previous token keeps the current session', async () => {
  apiStub.onGet('/routes').reply(401, UNAUTHENTICATED);

  const request = fetchErrorMessage();
  startSession({ token: 'second-token', user: buildUser() });
  await request;

  expect(useSessionStore.getState().token).toBe('second-token');
});
