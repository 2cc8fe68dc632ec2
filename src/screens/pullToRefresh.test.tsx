import { screen } from '@testing-library/react-native';

import { apiStub } from '../../jest/apiStub';
import { buildPage, buildUser, NOW } from '../../jest/builders';
import { buildPublicRoute, buildReport, buildRider } from '../../jest/communityBuilders';
import { getRefreshControl, pressTestId, pullToRefresh } from '../../jest/interactions';
import { buildHistoryEntry, buildRouteList } from '../../jest/libraryStub';
import { advanceTime } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { deferReply, RATE_LIMIT_REPLY } from '../../jest/replies';
import { buildRoute } from '../../jest/routeBuilders';

const NEW_NAME = 'Beixalís';
const PUBLIC_ROUTE_PAGE = buildPage([buildPublicRoute({ name: NEW_NAME })]);
const NEW_RIDER = buildRider({ displayName: NEW_NAME });
const NOTIFICATION = { id: 'notice-1', targetType: 'route', routeName: NEW_NAME, createdAt: NOW };

const SCREEN_OPENERS = {
  Library: () => pressTestId('tab-library'),
  History: () => navigateTo('History'),
  Strava: () => navigateTo('StravaImport'),
  Discover: () => pressTestId('tab-discover', 'view-mode-list'),
  Rider: () => navigateTo('Rider', { riderId: 'rider-2' }),
  Followers: () => navigateTo('RiderList', { riderId: 'rider-2', kind: 'followers' }),
  Reports: () => navigateTo('Reports'),
  Profile: () => pressTestId('tab-profile'),
};

async function openScreen(name) {
  await renderSignedInApp();
  await SCREEN_OPENERS[name]();
  await advanceTime();
}

beforeEach(() => {
  const connection = { isConfigured: true, isLinked: true, hasPrivateScope: true };
  apiStub.onGet('/strava/connection').reply(200, connection);
  apiStub.onGet('/riders/rider-2').reply(200, buildRider());
  for (const path of [
    '/analyses',
    '/strava/routes',
    '/discover',
    '/riders/rider-2/routes',
    '/riders/rider-2/followers',
    '/reports',
    '/me/notifications',
  ]) {
    apiStub.onGet(path).reply(200, buildPage([]));
  }
});

test.each([
  ['Library', '/routes', buildPage([buildRoute({ name: NEW_NAME })])],
  ['Library', '/lists', buildPage([buildRouteList({ name: NEW_NAME })])],
  ['History', '/analyses', buildPage([buildHistoryEntry({ routeName: NEW_NAME })])],
  ['Strava', '/strava/routes', PUBLIC_ROUTE_PAGE],
  ['Discover', '/discover', PUBLIC_ROUTE_PAGE],
  ['Rider', '/riders/rider-2', NEW_RIDER],
  ['Rider', '/riders/rider-2/routes', PUBLIC_ROUTE_PAGE],
  ['Followers', '/riders/rider-2/followers', buildPage([NEW_RIDER])],
  ['Reports', '/reports', buildPage([buildReport({ text: NEW_NAME })])],
  ['Profile', '/me', buildUser({ displayName: NEW_NAME })],
  ['Profile', '/me/notifications', buildPage([NOTIFICATION])],
])('pulling down on %s shows the new reply of %s', async (screenName, path, reply) => {
  await openScreen(screenName);
  apiStub.onGet(path).reply(200, reply);

  await pullToRefresh();

  expect(screen.getByText(NEW_NAME, { exact: false })).toBeOnTheScreen();
});

test('the refresh indicator shows until the reply arrives', async () => {
  await openScreen('Reports');
  const sendReply = deferReply(apiStub.onGet('/reports'));

  await pullToRefresh();
  expect(getRefreshControl().props.refreshing).toBe(true);

  await sendReply([200, buildPage([])]);
  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('a failed refresh of an empty list shows the error', async () => {
  await openScreen('Reports');
  apiStub.onGet('/reports').reply(...RATE_LIMIT_REPLY);

  await pullToRefresh();

  expect(screen.getByText('Try again later.')).toBeOnTheScreen();
});

test('a failed refresh of Profile shows the error', async () => {
  apiStub.onGet('/riders/user-1').reply(200, buildRider());
  await openScreen('Profile');
  apiStub.onGet('/me').reply(...RATE_LIMIT_REPLY);

  await pullToRefresh();

  expect(screen.getByText('Try again later.')).toBeOnTheScreen();
});

test.each([
  ['Followers', '/riders/rider-2/followers'],
  ['Reports', '/reports'],
])('a refresh of %s without a connection shows the offline banner', async (screenName, path) => {
  await openScreen(screenName);
  apiStub.onGet(path).networkError();

  await pullToRefresh();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('pulling down while the server is unreachable reconnects at once', async () => {
  apiStub.onGet('/reports').networkError();
  await openScreen('Reports');
  apiStub.onGet('/reports').reply(200, buildPage([buildReport()]));

  await pullToRefresh();

  expect(screen.getByTestId('report-card')).toBeOnTheScreen();
});
