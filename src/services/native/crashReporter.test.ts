import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.test/1';

beforeEach(() => jest.clearAllMocks());

function getSentryOptions() {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
}

test.each([undefined, ''])('does not start Sentry when the DSN is %p', dsn => {
  createCrashReporter(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends a captured error', () => {
  const error = new Error('render failed');

  createCrashReporter(DSN).captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('sets user id %p as user %p', (userId, expected) => {
  createCrashReporter(DSN).setUserId(userId);

  expect(Sentry.setUser).toHaveBeenCalledWith(expected);
});

test('records no breadcrumbs or default personal data', () => {
  expect(getSentryOptions()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test('keeps only the user id of the personal fields of an event', () => {
  const actual = getSentryOptions().beforeSend({
    user: { id: 'user-1', email: 'rider@voral.test', ip_address: '192.0.2.1' },
    request: { url: 'https://api.voral.test/discover?bbox=1.4,42.4,1.7,42.6' },
    breadcrumbs: [{ message: 'rider@voral.test' }],
    extra: { __serialized__: { lat: 42.5562 } },
  });

  expect(actual).toEqual({ user: { id: 'user-1' } });
});

test.each([
  ['no account for rider+1@voral.test', 'no account for [email]'],
  ['GET /dev/mail?to=rider%40voral.test', 'GET /dev/mail?to=[email]'],
  ['rejected Bearer abc.def', 'rejected [token]'],
  ['cannot decode eyJhbGciOi.eyJzdWIi.c2ln', 'cannot decode [token]'],
  ['cannot open voral://strava?code=abc', 'cannot open [url]'],
  [
    'invalid point {"lat":42.5562,"lon":-1.5332}',
    'invalid point {"lat":[coordinate],"lon":[coordinate]}',
  ],
  ['status=503 after 1.5 s', 'status=503 after 1.5 s'],
])('sends the text %p as %p', (text, expected) => {
  const actual = getSentryOptions().beforeSend({
    message: text,
    exception: { values: [{ value: text }] },
  });

  expect(actual).toEqual({ message: expected, exception: { values: [{ value: expected }] } });
});
