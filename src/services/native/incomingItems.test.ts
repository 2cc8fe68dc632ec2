import { resetFileSystem, textByPath } from '@dr.pogodin/react-native-fs';
import { Linking, Platform } from 'react-native';

import { files } from './files';
import { createIncomingItems } from './incomingItems';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));

beforeEach(resetFileSystem);

function launchApp(platform, initialUrl) {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const incomingItems = createIncomingItems({ captureError: jest.fn() });
  return new Promise(resolve => incomingItems.subscribe(resolve));
}

test('copies the file that launched the app', async () => {
  textByPath.set('content://chat/42', '<gpx/>');

  const item = await launchApp('android', 'content://chat/42');

  expect(await files.readText(item.file.path)).toBe('<gpx/>');
});

test('names an Android file by its display name', async () => {
  textByPath.set('content://chat/42', '<gpx/>');

  const item = await launchApp('android', 'content://chat/42#%C3%80ngels%20%232.gpx');

  expect(item.file.name).toBe('Àngels #2.gpx');
});

test('takes an iOS file out of the inbox', async () => {
  textByPath.set('/app/Inbox/La Rabassa.gpx', '<gpx/>');

  const item = await launchApp('ios', 'file:///app/Inbox/La%20Rabassa.gpx');

  expect(item.file).toMatchObject({ name: 'La Rabassa.gpx', sizeBytes: 6 });
  expect(textByPath.has('/app/Inbox/La Rabassa.gpx')).toBe(false);
});

test('refuses a file:// URL on Android', async () => {
  textByPath.set('/app/Caches/private', 'private');

  expect(await launchApp('android', 'file:///app/Caches/private')).toEqual({
    kind: 'unreadableFile',
  });
});

test('reports a file that cannot be read', async () => {
  expect(await launchApp('android', 'content://chat/expired')).toEqual({ kind: 'unreadableFile' });
});

test('decodes shared text', async () => {
  const item = await launchApp('android', 'voral://share?text=Mira%20loc.wiki%2Ft%2F1%3Fh%3Da%26b');

  expect(item).toEqual({ kind: 'text', text: 'Mira loc.wiki/t/1?h=a&b' });
});

test('delivers a link that arrives while the app runs', async () => {
  const nextItem = launchApp('ios', null);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  handleUrl({ url: 'voral://strava?code=1' });

  expect(await nextItem).toEqual({ kind: 'link', url: 'voral://strava?code=1' });
});
