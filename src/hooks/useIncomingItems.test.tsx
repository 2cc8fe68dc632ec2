import { act, screen } from '@testing-library/react-native';

import { apiStub } from '../../jest/apiStub';
import { buildToken, buildUser } from '../../jest/builders';
import { createFakeServices } from '../../jest/fakeServices';
import { GPX_TEXT, receiveItem, stubImport } from '../../jest/importSupport';
import { advanceTime, listStackScreens } from '../../jest/render';
import { navigateTo, renderApp, renderSignedInApp, restartApp } from '../../jest/renderApp';
import { startSession } from '../stores/session';

beforeEach(stubImport);

function buildFileItem(services, name = 'ride.gpx') {
  return { kind: 'file', file: services.files.addLocalFile(name, GPX_TEXT) };
}

async function signIn() {
  await act(async () => startSession({ token: buildToken(), user: buildUser() }));
  await advanceTime();
}

test('opens the file that started the app', async () => {
  const services = createFakeServices();
  services.incomingItems.emit(buildFileItem(services));

  await renderSignedInApp({ services });

  expect(await screen.findByText('ride.gpx')).toBeVisible();
});

test('opens a file above the screen that the rider is on', async () => {
  const { services } = await renderSignedInApp();
  await navigateTo('About');

  await receiveItem(services, buildFileItem(services));

  expect(listStackScreens()).toEqual(['Tabs', 'About', 'Import']);
});

test('a second file replaces the first', async () => {
  const { services } = await renderSignedInApp();
  await receiveItem(services, buildFileItem(services));

  await receiveItem(services, buildFileItem(services, 'second.gpx'));

  expect(screen.getByText('second.gpx')).toBeVisible();
  expect(listStackScreens()).toEqual(['Tabs', 'Import']);
});

test.each([
  ['before the first sign-in', () => renderApp()],
  ['after the session expired', () => renderSignedInApp({ token: null })],
])('a file that arrives %s survives sign-in', async (_name, renderSignedOutApp) => {
  const { services } = await renderSignedOutApp();
  await receiveItem(services, buildFileItem(services));

  await signIn();

  expect(await screen.findByText('ride.gpx')).toBeVisible();
});

describe('a file that arrived before a restart while signed out', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    await receiveItem(services, buildFileItem(services));
    await restartApp(services);
  });

  test('opens after sign-in', async () => {
    await signIn();

    expect(await screen.findByText('ride.gpx')).toBeVisible();
  });

  test('opens only once', async () => {
    await signIn();

    await restartApp(services);

    expect(listStackScreens()).toEqual(['Tabs']);
  });

  test('is reported when the system has removed it', async () => {
    await services.files.remove('cache/incoming');

    await signIn();

    expect(screen.getByText(/Couldn't open that file/)).toBeOnTheScreen();
  });
});

test('a file whose preview finds the session expired survives sign-in', async () => {
  apiStub.onPost('/imports/preview').reply(401);
  const { services } = await renderSignedInApp();
  await receiveItem(services, buildFileItem(services));
  stubImport();

  await signIn();

  expect(await screen.findByText('ride.gpx')).toBeVisible();
});

test("a shared trail opens the Wikiloc steps with a free rider's quota", async () => {
  const { services } = await renderSignedInApp({ user: { entitlement: 'free' } });

  await receiveItem(services, { kind: 'text', text: 'https://loc.wiki/t/42' });

  expect(screen.getByText('Trail link recognised')).toBeVisible();
  expect(screen.getByText('3 free analyses left this month')).toBeVisible();
});

test.each([
  [{ kind: 'text', text: 'See you at eight' }, /Voral can't import that/],
  [{ kind: 'unreadableFile' }, /Couldn't open that file/],
])('explains why %j cannot be imported', async (item, expected) => {
  const { services } = await renderSignedInApp();

  await receiveItem(services, item);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('ignores an unknown link', async () => {
  const { services } = await renderSignedInApp();

  await receiveItem(services, { kind: 'link', url: 'voral://unknown' });

  expect(listStackScreens()).toEqual(['Tabs']);
});
