import { resetFileSystem, textByPath } from '@dr.pogodin/react-native-fs';
import NativeShare from 'react-native-share';

import { share } from './share';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const EXPORT = { fileName: 'Beixalís 2.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };

beforeEach(resetFileSystem);

test('shares the URL of a file in the cache directory', async () => {
  await share.shareFile(EXPORT);

  expect(NativeShare.open).toHaveBeenLastCalledWith({
    url: 'file:///app/Caches/shared/Beixal%C3%ADs%202.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});

test('writes a name with slashes as one file', async () => {
  await share.shareFile({ ...EXPORT, fileName: '../Ride 3/5.gpx' });

  expect([...textByPath]).toEqual([['/app/Caches/shared/..-Ride 3-5.gpx', '<gpx/>']]);
});

test('resolves with false when the user dismisses the sheet', async () => {
  NativeShare.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

  expect(await share.shareFile(EXPORT)).toBe(false);
});
