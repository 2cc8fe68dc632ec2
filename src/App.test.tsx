import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../jest/apiStub';
import { buildToken, buildUser, NOW } from '../jest/builders';
import { createFakeServices } from '../jest/fakeServices';
import { advanceTime, getCurrentRoute } from '../jest/render';
import { renderApp, renderSignedInApp, restartApp } from '../jest/renderApp';
import { endSession, useSessionStore } from './stores/session';
import { setUnits, useSettingsStore } from './stores/settings';

async function submitEmail(email, services) {
  apiStub.onPost('/auth/code').reply(204);
  await renderApp(services);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in with email' }));
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await advanceTime();
}

async function submitCode(text, services) {
  await submitEmail('marta@voral.test', services);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await advanceTime();
  await advanceTime();
}

function createOfflineServices() {
  const services = createFakeServices();
  services.networkStatus.setOnline(false);
  return services;
}

describe('sign-in', () => {
  test('rejects an address without a full domain', async () => {
    await submitEmail('marta@voral');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
  });

  test('requests a code for the trimmed address', async () => {
    await submitEmail(' marta@voral.test ');

    expect(getRequestBodies('post', '/auth/code')).toEqual([
      { email: 'marta@voral.test', language: 'en' },
    ]);
  });

  test.each(['482913', '482 913', 'Valid for 10 minutes: 482913'])(
    'submits the code in "%s"',
    async text => {
      await submitCode(text);

      expect(getRequestBodies('post', '/auth/verify')).toEqual([
        { email: 'marta@voral.test', code: '482913' },
      ]);
    },
  );

  test("shows the server's message for a wrong code", async () => {
    apiStub.onPost('/auth/verify').reply(400, { code: 'code_incorrect', message: '4 tries left.' });

    await submitCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent('4 tries left.');
  });

  test('keeps a code that could not be sent', async () => {
    apiStub.onPost('/auth/verify').networkError();

    await submitCode('482913');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
  });

  test.each([
    [9, 'CodeEntry'],
    [11, 'Welcome'],
  ])('a restart %i minutes after the code was sent opens %s', async (minutes, expected) => {
    const services = createFakeServices();
    await submitEmail('marta@voral.test', services);
    jest.setSystemTime(Date.now() + minutes * 60_000);

    await restartApp(services);

    expect(getCurrentRoute().name).toBe(expected);
  });

  test('a restart after leaving code entry opens Welcome', async () => {
    const services = createFakeServices();
    await submitEmail('marta@voral.test', services);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    await restartApp(services);

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  test('a code entered after a restart signs in', async () => {
    const verification = { email: 'marta@voral.test', code: '482913' };
    apiStub
      .onPost('/auth/verify', verification)
      .reply(200, { token: buildToken(), user: buildUser() });
    const services = createFakeServices();
    await submitEmail('marta@voral.test', services);
    await restartApp(services);

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '482913');
    await advanceTime();

    expect(getCurrentRoute().name).toBe('Library');
  });

  test('sends a new code on request after 30 s', async () => {
    await submitEmail('marta@voral.test');
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(30_000);
    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
    await advanceTime();

    expect(getRequestBodies('post', '/auth/code')).toHaveLength(2);
  });

  test.each([
    ['a new account', NOW, 'imperial'],
    ['an existing metric account', '2027-01-01T00:00:00Z', 'metric'],
  ])('on an imperial phone, %s created at %s ends up %s', async (_account, createdAt, expected) => {
    const services = createFakeServices();
    services.deviceLocale.isMetric = false;
    apiStub
      .onPost('/auth/verify')
      .reply(200, { token: buildToken(), user: buildUser({ createdAt }) });

    await submitCode('482913', services);

    expect(useSettingsStore.getState()).toMatchObject({ units: expected, hasUnsyncedUnits: false });
  });
});

describe('session', () => {
  test('a cold start offline with an expired token opens Library', async () => {
    apiStub.onGet('/me').reply(401);

    await renderSignedInApp({
      services: createOfflineServices(),
      token: buildToken({ ageDays: 40 }),
    });

    expect(getCurrentRoute().name).toBe('Library');
  });

  test('a 401 returns to Welcome with a note', async () => {
    apiStub.onGet('/me').reply(401);

    await renderSignedInApp();

    expect(screen.getByText('Your session has expired')).toBeVisible();
  });

  test.each([
    [14, 14],
    [16, 0],
  ])(
    'a start with a token %i days old leaves one %i days old',
    async (ageDays, expectedAgeDays) => {
      apiStub.onPost('/auth/refresh').reply(200, { token: buildToken(), user: buildUser() });

      await renderSignedInApp({ token: buildToken({ ageDays }) });
      await advanceTime();

      expect(useSessionStore.getState().token).toBe(buildToken({ ageDays: expectedAgeDays }));
    },
  );

  test('a stored user that is incomplete opens Welcome', async () => {
    const services = createFakeServices();
    const state = { token: buildToken(), user: { id: 'user-1' } };
    await services.secureStorage.setItem('session', JSON.stringify({ state, version: 1 }));

    await renderApp(services);

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  test('signing out outlasts a restart', async () => {
    const { services } = await renderSignedInApp();

    await act(async () => endSession());
    await restartApp(services);

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  test("the crash reporter gets the user's id", async () => {
    const { services } = await renderSignedInApp();

    expect(services.crashReporter.userId).toBe('user-1');
  });

  test("signing out removes the user's id from the crash reporter", async () => {
    const { services } = await renderSignedInApp();

    await act(async () => endSession());

    expect(services.crashReporter.userId).toBeNull();
  });
});

describe('display name prompt', () => {
  async function signInWithoutName({ createdAt = NOW, services = createFakeServices() } = {}) {
    const user = buildUser({ createdAt, displayName: '' });
    apiStub.onPost('/auth/verify').reply(200, { token: buildToken(), user });
    await submitCode('482913', services);
    await advanceTime(1_000);
    return services;
  }

  test.each([
    ['a new account', NOW, 1],
    ['an existing account', '2027-01-01T00:00:00Z', 0],
  ])('%s created at %s gets %i prompts', async (_account, createdAt, expected) => {
    await signInWithoutName({ createdAt });

    expect(screen.queryAllByText('What should we call you?')).toHaveLength(expected);
  });

  test('does not return after it is skipped', async () => {
    const services = await signInWithoutName();

    fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
    await restartApp(services);
    await advanceTime(1_000);

    expect(screen.queryByText('What should we call you?')).toBeNull();
  });

  test('does not cover a file that was shared before sign-in', async () => {
    const services = createFakeServices();
    services.incomingItems.emit({
      kind: 'file',
      file: services.files.addLocalFile('a.gpx', '<gpx/>'),
    });

    await signInWithoutName({ services });

    expect(getCurrentRoute().name).toBe('Import');
    expect(screen.queryByText('What should we call you?')).toBeNull();
  });
});

describe('settings', () => {
  test('the chosen language outlasts a restart', async () => {
    const { services } = await renderApp();

    fireEvent.press(screen.getByRole('radio', { name: 'Català' }));
    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Entra amb el correu' })).toBeVisible();
  });

  test('units changed offline are sent once the phone is back online', async () => {
    const { services } = await renderSignedInApp({ services: createOfflineServices() });
    await act(async () => setUnits('imperial'));
    await restartApp(services);

    await act(async () => services.networkStatus.setOnline(true));
    await advanceTime();

    expect(getRequestBodies('patch', '/me')).toEqual([{ language: 'en', units: 'imperial' }]);
  });
});
