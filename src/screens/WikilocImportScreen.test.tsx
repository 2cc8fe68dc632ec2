import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub } from '../../jest/apiStub';
import { buildImportPreview, GPX_TEXT, receiveItem, stubImport } from '../../jest/importSupport';
import { pressButton, pressTestId } from '../../jest/interactions';
import { stubLibrary } from '../../jest/libraryStub';
import { listStackScreens } from '../../jest/render';
import { navigateTo, renderSignedInApp, restartApp } from '../../jest/renderApp';
import { useWikilocLinksStore } from '../stores/wikilocLinks';

async function openLink(text) {
  const preview = buildImportPreview({ source: 'wikiloc', wikilocTrailId: '42' });
  apiStub.onPost('/imports/preview').reply(200, preview);
  const { services } = await renderSignedInApp();
  await navigateTo('Import');
  await pressButton(/Wikiloc/);
  fireEvent.changeText(screen.getByLabelText('Wikiloc link'), text);
  await pressButton('Open on Wikiloc');
  return { services, file: services.files.addLocalFile('trail.gpx', GPX_TEXT) };
}

test('opens the trail of a shared sentence in the browser', async () => {
  const { services } = await openLink('¡Mira esta ruta! https://loc.wiki/t/42?h=a1 (Ordino)');

  expect(services.systemApps.openedUrls).toEqual(['https://loc.wiki/t/42?h=a1']);
});

test.each([
  ['', /Paste the trail's link first/],
  ['https://loc.wiki/u/42', /isn't a trail/],
  ['https://wikiloc.com.example.test/trails/a-42', /isn't a Wikiloc link/],
])('explains why %j cannot be opened', async (text, expected) => {
  const { services } = await openLink(text);

  expect(screen.getByText(expected)).toBeVisible();
  expect(services.systemApps.openedUrls).toEqual([]);
});

test('resumes at the bike type when the file is opened with the app', async () => {
  const { services, file } = await openLink('loc.wiki/t/42');

  await receiveItem(services, { kind: 'file', file });

  expect(screen.getByText('Which bike?')).toBeVisible();
  expect(listStackScreens()).toEqual(['Tabs', 'Import']);
});

test('resumes with the file from the picker', async () => {
  const { services, file } = await openLink('loc.wiki/t/42');
  services.documentPicker.nextFile = file;

  await pressButton('Choose the downloaded file');

  expect(screen.getByText('From Wikiloc')).toBeVisible();
  expect(screen.queryByText('This is a different trail')).toBeNull();
});

test('notices the file of another trail', async () => {
  const { services, file } = await openLink('loc.wiki/t/43');

  await receiveItem(services, { kind: 'file', file });

  expect(screen.getByText('This is a different trail')).toBeVisible();
});

describe('a link entered offline', () => {
  let services;

  async function saveLink(sharedText) {
    await navigateTo('WikilocImport', { sharedText });
    await pressButton('Save the link');
  }

  async function importTrail(wikilocTrailId) {
    stubImport();
    apiStub.onPost('/imports/preview').reply(200, buildImportPreview({ wikilocTrailId }));
    await act(async () => services.networkStatus.setOnline(true));
    const file = services.files.addLocalFile('trail.gpx', GPX_TEXT);
    await receiveItem(services, { kind: 'file', file });
    await pressButton('Analyse route');
  }

  const listSavedTrailIds = () =>
    useWikilocLinksStore.getState().savedLinks.map(({ trailId }) => trailId);

  beforeEach(async () => {
    stubLibrary({});
    ({ services } = await renderSignedInApp());
    await act(async () => services.networkStatus.setOnline(false));
    await saveLink('loc.wiki/t/42');
  });

  test('opens from Library after a restart with a connection', async () => {
    await act(async () => services.networkStatus.setOnline(true));
    await restartApp(services);

    await pressButton('Continue', 'Open on Wikiloc');

    expect(services.systemApps.openedUrls).toEqual(['https://loc.wiki/t/42']);
  });

  test('is saved once per trail', async () => {
    await saveLink('wikiloc.com/wikiloc/view.do?id=42');

    expect(listSavedTrailIds()).toEqual(['42']);
  });

  test('is removed when its trail is imported', async () => {
    await importTrail('42');

    expect(listSavedTrailIds()).toEqual([]);
  });

  test('is kept when another trail is imported', async () => {
    await importTrail('43');

    expect(listSavedTrailIds()).toEqual(['42']);
  });

  test('is restored by Undo after it was discarded', async () => {
    await pressButton('Discard link', 'Undo');

    expect(listSavedTrailIds()).toEqual(['42']);
  });

  test('is erased by signing out, after a warning', async () => {
    await pressTestId('tab-profile', 'sign-out-button');

    await pressButton('Sign out anyway');

    expect(listSavedTrailIds()).toEqual([]);
  });
});
