import { act, screen, within } from '@testing-library/react-native';

import { getRequestBodies } from '../../jest/apiStub';
import { buildToken } from '../../jest/builders';
import { FakeWebSocket } from '../../jest/fakeWebSocket';
import { ANALYSE_PATH, buildProgress, stubImport, stubProgress } from '../../jest/importSupport';
import { pressButton } from '../../jest/interactions';
import { advanceTime, getCurrentRoute, listStackScreens } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { Icon } from '../components/common';

beforeEach(async () => {
  stubImport();
  await renderSignedInApp();
});

const openProgress = request => navigateTo('AnalysisProgress', { routeId: 'route-1', request });

async function sendProgress(overrides) {
  await act(async () => FakeWebSocket.latest.receiveMessage(buildProgress(overrides)));
  await advanceTime();
}

async function finishAnalysis() {
  stubProgress({ status: 'analysed' });
  await sendProgress({ status: 'analysed' });
  await advanceTime();
  await advanceTime(1200);
}

test('presents the token as a subprotocol', async () => {
  await openProgress();

  expect(FakeWebSocket.latest).toMatchObject({
    url: expect.stringMatching(/^wss?:\/\/.+\/routes\/route-1\/progress\/socket$/),
    protocols: ['bearer', buildToken()],
  });
});

test('shows the steps that arrive over the socket', async () => {
  await openProgress();

  await sendProgress({ roads: 'checked', incidents: 'running' });

  expect(screen.getByLabelText('Roads: Checked')).toBeVisible();
  expect(screen.getByLabelText('Roadworks and closures: Checking…')).toBeVisible();
});

test.each([
  ['checked', 'check-circle', 'Traffic reports along the route'],
  ['partial', 'circle-half-full', 'Checked for only part of the route'],
  ['unchecked', 'alert-circle-outline', 'Not checked: no recent data for this area'],
])('a %s step has the icon %s and its own text', async (state, expectedIcon, expectedText) => {
  await openProgress();

  await sendProgress({ incidents: state });

  const step = within(screen.getByTestId('step-incidents'));
  expect(step.UNSAFE_getByType(Icon).props.name).toBe(expectedIcon);
  expect(step.getByText(expectedText)).toBeVisible();
});

test('polls every second when the socket fails', async () => {
  await openProgress();
  stubProgress({ roads: 'checked' });

  await act(async () => FakeWebSocket.latest.close());
  await advanceTime(1100);

  expect(screen.getByLabelText('Roads: Checked')).toBeVisible();
});

test('polls when the socket stays silent', async () => {
  await openProgress();
  stubProgress({ roads: 'checked' });

  await advanceTime(5100);

  expect(screen.getByLabelText('Roads: Checked')).toBeVisible();
});

test('gives way to Route Detail when the analysis ends', async () => {
  await openProgress();

  await finishAnalysis();

  expect(listStackScreens()).toEqual(['Tabs', 'RouteDetail']);
});

test('the stack holds Route Detail once after a re-analysis', async () => {
  await navigateTo('RouteDetail', { routeId: 'route-1', analysisId: 'analysis-0' });
  await navigateTo('About');
  await openProgress();

  await finishAnalysis();

  expect(listStackScreens()).toEqual(['Tabs', 'RouteDetail']);
  expect(getCurrentRoute().params).toEqual({ routeId: 'route-1' });
});

test("keeps another route's detail in the stack", async () => {
  await navigateTo('RouteDetail', { routeId: 'route-2' });
  await openProgress();

  await finishAnalysis();

  expect(listStackScreens()).toEqual(['Tabs', 'RouteDetail', 'RouteDetail']);
});

test('Retry repeats the start time of the failed analysis', async () => {
  stubProgress({ status: 'failed' });
  await openProgress({ startAt: '2027-05-08T06:00:00Z' });
  stubProgress();

  await pressButton('Retry');

  expect(getRequestBodies('post', ANALYSE_PATH)).toEqual([{ startAt: '2027-05-08T06:00:00Z' }]);
  expect(screen.getByText('Checking your route')).toBeVisible();
});

test('a failed analysis shows no step as checked', async () => {
  stubProgress({ status: 'failed', roads: 'checked' });

  await openProgress();

  expect(screen.getAllByText('Not checked')).toHaveLength(3);
});

test('leaving closes the socket', async () => {
  await openProgress();

  await pressButton('Back');

  expect(FakeWebSocket.latest.isClosed).toBe(true);
});
