import { screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildPage } from '../../jest/builders';
import { buildPublicRoute, buildRider } from '../../jest/communityBuilders';
import { pressTestId } from '../../jest/interactions';
import { getCurrentRoute } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { deferReply } from '../../jest/replies';

async function openRider(rider = buildRider(), routes = [buildPublicRoute()]) {
  apiStub.onGet(`/riders/${rider.id}`).reply(200, rider);
  apiStub.onGet(`/riders/${rider.id}/routes`).reply(200, buildPage(routes));
  await renderSignedInApp();
  await navigateTo('Rider', { riderId: rider.id });
}

test("opens one of the rider's routes", async () => {
  await openRider();

  await pressTestId('route-card');

  expect(getCurrentRoute()).toMatchObject({ name: 'PublicRoute', params: { routeId: 'public-1' } });
});

test('names a rider who has no display name', async () => {
  await openRider(buildRider({ displayName: '' }));

  expect(screen.getByText('Unnamed rider')).toBeOnTheScreen();
});

test("offers neither Follow nor Block on the user's own profile", async () => {
  await openRider(buildRider({ id: 'user-1' }));

  expect(screen.getByText('Level 2 · 60 XP')).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/follow-button|rider-menu/)).toEqual([]);
});

test('blocks a rider after a confirmation', async () => {
  apiStub.onPost('/blocks').reply(204);
  await openRider();

  await pressTestId('rider-menu', 'action-block', 'sheet-confirm');

  expect(getRequestBodies('post', '/blocks')).toEqual([{ riderId: 'rider-2' }]);
});

test('ignores routes that were requested before the block', async () => {
  apiStub.onGet('/riders/rider-2').reply(200, buildRider());
  apiStub.onPost('/blocks').reply(204);
  const sendRoutes = deferReply(apiStub.onGet('/riders/rider-2/routes'));
  await renderSignedInApp();
  await navigateTo('Rider', { riderId: 'rider-2' });
  apiStub.onGet('/riders/rider-2').reply(200, buildRider({ isBlocked: true }));
  apiStub.onGet('/riders/rider-2/routes').reply(200, buildPage([]));

  await pressTestId('rider-menu', 'action-block', 'sheet-confirm');
  await sendRoutes([200, buildPage([buildPublicRoute()])]);

  expect(screen.getByTestId('unblock-button')).toBeOnTheScreen();
});

test('offers Unblock instead of Follow for a blocked rider', async () => {
  await openRider(buildRider({ isBlocked: true }), []);

  expect(screen.getByTestId('unblock-button')).toBeOnTheScreen();
  expect(screen.queryByTestId('follow-button')).toBeNull();
});

test('follows a rider from the list of followers', async () => {
  apiStub.onGet('/riders/rider-2/followers').reply(200, buildPage([buildRider({ id: 'rider-3' })]));
  apiStub.onPost('/follows').reply(204);
  await openRider();

  await pressTestId('follower-count', 'follow-button');

  expect(getRequestBodies('post', '/follows')).toEqual([{ followeeId: 'rider-3' }]);
});

test("groups the digits of a listed rider's follower count", async () => {
  const follower = buildRider({ id: 'rider-3', followerCount: 10_250 });
  apiStub.onGet('/riders/rider-2/followers').reply(200, buildPage([follower]));
  await openRider();

  await pressTestId('follower-count');

  expect(screen.getByText('Level 2 · 10,250 followers')).toBeOnTheScreen();
});

test('removes an unblocked rider from the blocked list', async () => {
  apiStub.onGet('/blocks').reply(200, buildPage([buildRider({ isBlocked: true })]));
  apiStub.onDelete('/blocks/rider-2').reply(204);
  await renderSignedInApp();
  await navigateTo('RiderList', { riderId: 'user-1', kind: 'blocked' });
  apiStub.onGet('/blocks').reply(200, buildPage([]));

  await pressTestId('unblock-button');

  expect(screen.getByText('No blocked riders')).toBeOnTheScreen();
});
