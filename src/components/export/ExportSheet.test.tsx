import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { apiStub } from '../../../jest/apiStub';
import { advanceTime, getCurrentRoute, renderComponent } from '../../../jest/render';
import { buildAnalysis } from '../../../jest/routeBuilders';
import { useToastStore } from '../../stores/toast';
import { ExportSheet } from './ExportSheet';

const EXPORT_PATH = '/routes/route-1/export';

function OpenExportSheet({ analysis }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <ExportSheet
      route={{ id: 'route-1', analysis }}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
}

function renderSheet(analysis = {}, options = {}) {
  return renderComponent(<OpenExportSheet analysis={buildAnalysis(analysis)} />, options);
}

async function pressControl(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await advanceTime(300);
  await advanceTime(300);
}

function replyWithFile({ params: { format, warningDistanceM } }) {
  const headers = { 'content-disposition': `attachment; filename="coll-d-ordino.${format}"` };
  return [200, `<${format} warningDistanceM="${warningDistanceM}"/>`, headers];
}

beforeEach(() => {
  apiStub.onGet(EXPORT_PATH).reply(replyWithFile);
});

test("shares a GPX file under the server's file name by default", async () => {
  const { services } = await renderSheet();

  await pressControl('share-file-button');

  expect(services.share.sharedFiles).toEqual([
    {
      fileName: 'coll-d-ordino.gpx',
      mimeType: 'application/gpx+xml',
      text: '<gpx warningDistanceM="0"/>',
    },
  ]);
});

test('remembers the format and the warning distance after a restart', async () => {
  const { services } = await renderSheet();
  await pressControl('export-format-tcx');
  await pressControl('warning-distance-500');
  await screen.unmountAsync();
  await renderSheet({}, { services });

  await pressControl('share-file-button');

  expect(services.share.sharedFiles).toEqual([
    {
      fileName: 'coll-d-ordino.tcx',
      mimeType: 'application/vnd.garmin.tcx+xml',
      text: '<tcx warningDistanceM="500"/>',
    },
  ]);
});

test('closes after sharing', async () => {
  await renderSheet();

  await pressControl('share-file-button');

  expect(screen.queryByTestId('export-sheet')).toBeNull();
});

test('stays ready, with no error, when the system sheet is dismissed', async () => {
  const { services } = await renderSheet();
  services.share.shareFile = async () => false;

  await pressControl('share-file-button');

  expect(screen.getByTestId('share-file-button')).toBeEnabled();
  expect(useToastStore.getState().toast).toBeNull();
});

test('opens no system sheet when it was closed during the download', async () => {
  const { services } = await renderSheet();
  apiStub.onGet(EXPORT_PATH).withDelayInMs(3000).reply(replyWithFile);
  await pressControl('share-file-button');

  await pressControl('sheet-backdrop');
  await advanceTime(3000);

  expect(services.share.sharedFiles).toEqual([]);
});

test('opens Paywall when the server finds that the trial has ended', async () => {
  await renderSheet();
  apiStub.onGet(EXPORT_PATH).reply(402, '{"code":"premium_required","message":"Premium only"}');

  await pressControl('share-file-button');

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('disables sharing offline and says why', async () => {
  const { services } = await renderSheet();

  await act(async () => services.networkStatus.setOnline(false));

  expect(screen.getByTestId('share-file-button')).toBeDisabled();
  expect(screen.getByText('Creating the file needs a connection.')).toBeOnTheScreen();
});

test.each([
  [200, 0],
  [201, 1],
])('with %d hazards shows %d notes on the point limit', async (hazardCount, expected) => {
  await renderSheet({ hazardCount });

  expect(screen.queryAllByText(/keep only 200 points/)).toHaveLength(expected);
});

test('names the sources that were not checked', async () => {
  await renderSheet({ uncheckedSources: ['incidents', 'weather'] });

  expect(screen.getByText('Roadworks not checked\nWeather unavailable')).toBeOnTheScreen();
});

test('gives the age of an analysis older than a day', async () => {
  await renderSheet({ createdAt: '2027-05-03T10:00:00Z' });

  expect(screen.getByText(/Analysed 3 days ago/)).toBeOnTheScreen();
});

test('the device guide guarantees no alert', async () => {
  await renderSheet();

  await pressControl('device-guide-button');

  expect(screen.getByText(/An alert isn't guaranteed/)).toBeOnTheScreen();
});
