import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import environment from 'react-native-config';
import * as Keychain from 'react-native-keychain';

import { createNativeServices } from '.';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({ service: 'token' })),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-maps', () => require('../../../jest/mocks/reactNativeMaps'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

let services;

beforeEach(() => {
  environment.API_URL = 'https://api.voral.test/';
  services = createNativeServices();
});

describe('config', () => {
  test('drops the trailing slash of API_URL', () => {
    expect(services.config.apiUrl).toBe('https://api.voral.test');
  });

  test.each([undefined, '', 'api.voral.test'])('names the setting when API_URL is %p', apiUrl => {
    environment.API_URL = apiUrl;

    expect(createNativeServices).toThrow(/^API_URL=.* set it in \.env/);
  });
});

describe('secureStorage', () => {
  test('keeps a value in the keychain of this device only', async () => {
    await services.secureStorage.setItem('token', 'secret');

    expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('token', 'secret', {
      service: 'token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });

  test('rejects when the keychain refuses a value', async () => {
    Keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(services.secureStorage.setItem('token', 'secret')).rejects.toThrow('key=token');
  });

  test('reads a stored value', async () => {
    Keychain.getGenericPassword.mockResolvedValueOnce({ username: 'token', password: 'secret' });

    expect(await services.secureStorage.getItem('token')).toBe('secret');
  });

  test('reads a missing value as null', async () => {
    expect(await services.secureStorage.getItem('token')).toBeNull();
  });

  test('removes only the given key', async () => {
    await services.secureStorage.removeItem('token');

    expect(Keychain.resetGenericPassword).toHaveBeenLastCalledWith({ service: 'token' });
  });
});

test('keyValueStorage reads a stored value', async () => {
  await services.keyValueStorage.setItem('units', 'metric');

  expect(await services.keyValueStorage.getItem('units')).toBe('metric');
});

describe('networkStatus', () => {
  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected=%p as isOnline=%p', (isConnected, expected) => {
    const listener = jest.fn();
    services.networkStatus.subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('reads the network again on return from the background', () => {
    services.networkStatus.subscribe(jest.fn());
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('background');
    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  test('polls no third party', () => {
    const [configuration] = NetInfo.configure.mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

test('deviceLocale lists the languages in order of preference', () => {
  expect(services.deviceLocale.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

test('systemApps opens an address in the browser', async () => {
  await services.systemApps.openBrowser('https://voral.test/help');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://voral.test/help');
});

test('systemApps opens the settings', async () => {
  await services.systemApps.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

describe('billing', () => {
  test('lists both plans', async () => {
    const products = await services.billing.products();

    expect(products.map(product => product.plan)).toEqual(['annual', 'monthly']);
  });

  test.each(['purchase', 'restore'])('reports %s as unavailable', async operation => {
    expect(await services.billing[operation]('annual')).toEqual({ status: 'unavailable' });
  });
});
