import { fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildPage } from '../../jest/builders';
import {
  buildComment,
  buildPublication,
  buildPublicRoute,
  buildRider,
} from '../../jest/communityBuilders';
import { pressTestId } from '../../jest/interactions';
import { advanceTime, getCurrentRoute } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { buildAnalysis, buildHazard, buildRoute } from '../../jest/routeBuilders';
import { deferReply, RATE_LIMIT_REPLY } from '../../jest/replies';

const USER = { id: 'user-1', displayName: 'Marta Serra' };

async function openRoute(route = buildPublicRoute()) {
  apiStub.onGet('/routes/public-1').reply(200, route);
  await renderSignedInApp();
  await navigateTo('PublicRoute', { routeId: 'public-1' });
  await advanceTime();
}

function stubComments(comments) {
  apiStub.onGet('/routes/public-1/comments').reply(200, buildPage(comments));
}

async function submitComment(text) {
  await pressTestId('write-comment-button');
  fireEvent.changeText(screen.getByTestId('sheet-input'), text);
  await pressTestId('sheet-submit');
}

beforeEach(() => {
  apiStub.onGet('/riders/rider-2').reply(200, buildRider());
  stubComments([buildComment()]);
});

test('dates the score', async () => {
  await openRoute();

  expect(screen.getByText(/ · checked 6 May$/)).toBeOnTheScreen();
});

test('says that the score leaves the weather out', async () => {
  await openRoute();

  expect(screen.getAllByTestId('score-notes')[0]).toHaveTextContent(/Weather not included/);
});

test('opens a pressed hazard on the map', async () => {
  const hazard = buildHazard({ id: 'hazard-9', type: 'tunnel' });
  await openRoute(buildPublicRoute({ analysis: buildAnalysis({ hazards: [hazard] }) }));

  await pressTestId('hazard-row-tunnel');

  expect(getCurrentRoute()).toMatchObject({
    name: 'PublicRouteMap',
    params: { hazardId: 'hazard-9' },
  });
});

test('says that a removed route is not available', async () => {
  apiStub.onGet('/routes/public-1').reply(404, { code: 'not_found', message: 'Not found.' });
  await renderSignedInApp();

  await navigateTo('PublicRoute', { routeId: 'public-1' });

  expect(screen.getByText('Route not available')).toBeOnTheScreen();
});

test("offers no follow, rating, report or copy on the user's own route", async () => {
  apiStub.onGet('/riders/user-1').reply(200, buildRider(USER));

  await openRoute(
    buildPublicRoute({ ownerId: USER.id, publication: buildPublication({ author: USER }) }),
  );

  expect(screen.getByText('Level 2 · 7 followers')).toBeOnTheScreen();
  expect(screen.queryAllByTestId(/follow-button|rating-star|report-route|save-copy/)).toEqual([]);
});

test('opens a saved copy', async () => {
  apiStub.onPost('/routes/public-1/copy').reply(201, buildRoute({ id: 'copy-1' }));
  await openRoute();

  await pressTestId('save-copy-button', 'open-copy-button');

  expect(getCurrentRoute()).toMatchObject({ name: 'RouteDetail', params: { routeId: 'copy-1' } });
});

test('reports the route with the chosen reason', async () => {
  apiStub.onPost('/reports').reply(204);
  await openRoute();

  await pressTestId('report-route-button', 'option-dangerous', 'sheet-submit');

  expect(getRequestBodies('post', '/reports')).toEqual([
    { targetType: 'route', targetId: 'public-1', reason: 'dangerous' },
  ]);
});

test('shows a rating at once', async () => {
  deferReply(apiStub.onPost('/routes/public-1/rating'));
  await openRoute();

  await pressTestId('rating-star-4');

  expect(screen.getByTestId('average-rating')).toHaveTextContent(/^4\.5\s*2 ratings$/);
});

test('rolls a rating back on failure', async () => {
  const sendReply = deferReply(apiStub.onPost('/routes/public-1/rating'));
  await openRoute();

  await pressTestId('rating-star-4');
  await sendReply(RATE_LIMIT_REPLY);

  expect(screen.getByTestId('average-rating')).toHaveTextContent(/^5\.0\s*1 rating$/);
});

test('acknowledges the XP that a rating earned', async () => {
  apiStub
    .onPost('/routes/public-1/rating')
    .reply(200, { averageRating: 4.5, ratingCount: 2, xpAwarded: 2 });
  await openRoute();

  await pressTestId('rating-star-4');

  expect(screen.getByText('Rating saved · +2 XP')).toBeOnTheScreen();
});

test('shows a follow at once', async () => {
  deferReply(apiStub.onPost('/follows'));
  await openRoute();

  await pressTestId('follow-button');

  expect(screen.getByText('Level 2 · 8 followers')).toBeOnTheScreen();
});

test('rolls a follow back on failure', async () => {
  const sendReply = deferReply(apiStub.onPost('/follows'));
  await openRoute();

  await pressTestId('follow-button');
  await sendReply(RATE_LIMIT_REPLY);

  expect(screen.getByText('Level 2 · 7 followers')).toBeOnTheScreen();
});

describe('comments', () => {
  test("anonymises a deleted account's comment", async () => {
    stubComments([buildComment({ author: undefined })]);

    await openRoute();

    expect(screen.getByTestId('comment')).toHaveTextContent(/Deleted account/);
  });

  test('loads the next page on request', async () => {
    const firstPage = { items: [buildComment()], nextCursor: 'next' };
    const lastPage = buildPage([buildComment({ id: 'comment-2' })]);
    apiStub
      .onGet('/routes/public-1/comments')
      .reply(({ params }) => [200, params.cursor ? lastPage : firstPage]);
    await openRoute();

    fireEvent.press(screen.getByLabelText('Show more comments'));
    await advanceTime();

    expect(screen.getAllByTestId('comment')).toHaveLength(2);
  });

  test('counts the typed characters', async () => {
    await openRoute();
    await pressTestId('write-comment-button');

    fireEvent.changeText(screen.getByTestId('sheet-input'), 'Water');

    expect(screen.getByText('5/500')).toBeOnTheScreen();
  });

  test('shows a comment before the server has confirmed it', async () => {
    deferReply(apiStub.onPost('/comments'));
    await openRoute();

    await submitComment('Water at km 12.');

    expect(screen.getByTestId('unsent-comment')).toHaveTextContent(/sending….*Water at km 12\./);
  });

  test('keeps a failed comment after the rider has left the screen', async () => {
    apiStub.onPost('/comments').reply(...RATE_LIMIT_REPLY);
    await openRoute();
    await submitComment('Water at km 12.');

    await pressTestId('back-button');
    await navigateTo('PublicRoute', { routeId: 'public-1' });

    expect(screen.getByTestId('unsent-comment')).toHaveTextContent(/Water at km 12\..*Not sent/);
  });

  test('discards a failed comment on request', async () => {
    apiStub.onPost('/comments').reply(...RATE_LIMIT_REPLY);
    await openRoute();
    await submitComment('Water at km 12.');

    fireEvent.press(screen.getByLabelText('Discard'));
    await advanceTime();

    expect(screen.queryByTestId('unsent-comment')).toBeNull();
  });

  test('removes an own comment at once', async () => {
    stubComments([buildComment({ author: USER })]);
    deferReply(apiStub.onDelete('/comments/comment-1'));
    await openRoute();
    deferReply(apiStub.onGet('/routes/public-1/comments'));

    await pressTestId('comment-menu', 'action-delete-comment', 'sheet-confirm');

    expect(screen.queryByTestId('comment')).toBeNull();
  });

  test('restores a comment whose deletion fails', async () => {
    stubComments([buildComment({ author: USER })]);
    const sendReply = deferReply(apiStub.onDelete('/comments/comment-1'));
    await openRoute();
    deferReply(apiStub.onGet('/routes/public-1/comments'));

    await pressTestId('comment-menu', 'action-delete-comment', 'sheet-confirm');
    await sendReply(RATE_LIMIT_REPLY);

    expect(screen.getByText('Loose gravel on the descent.')).toBeOnTheScreen();
  });
});
