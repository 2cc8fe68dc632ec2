import { fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildPublicRoute } from '../../jest/communityBuilders';
import { pressTestId } from '../../jest/interactions';
import { advanceTime, getCurrentRoute } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { buildRoute } from '../../jest/routeBuilders';
import { deferReply, RATE_LIMIT_REPLY } from '../../jest/replies';

const PREVIEW_PATH = '/routes/route-1/publication-preview';
const PUBLISH_PATH = '/routes/route-1/publish';
const PUBLIC_COPY = { id: 'public-1', description: 'Steep.', hidesEnds: false, isHidden: false };

async function openPublish(overrides) {
  apiStub.onGet('/routes/route-1').reply(200, buildRoute(overrides));
  await renderSignedInApp();
  await navigateTo('Publish', { routeId: 'route-1' });
  await advanceTime();
}

function typeDescription(text) {
  fireEvent.changeText(screen.getByTestId('description-input'), text);
}

beforeEach(() => {
  const { outlines } = buildRoute();
  apiStub.onPost(PREVIEW_PATH).reply(200, { outlines, distanceM: 8800, hiddenDistanceM: 1200 });
  apiStub.onPost(PUBLISH_PATH).reply(200, { ...buildPublicRoute(), xpAwarded: 20 });
});

test('says how much of the route is hidden', async () => {
  await openPublish();

  expect(screen.getByText('Hidden: 1.2 km')).toBeOnTheScreen();
});

test('hides the ends by default', async () => {
  await openPublish();

  await pressTestId('publish-button');

  expect(getRequestBodies('post', PUBLISH_PATH)).toEqual([{ description: '', hidesEnds: true }]);
});

test('opens the public route after publishing with a description', async () => {
  await openPublish();
  typeDescription('Quiet before nine.');

  await pressTestId('publish-button');

  expect(getCurrentRoute()).toMatchObject({ name: 'PublicRoute', params: { routeId: 'public-1' } });
});

test('updates a public route with its saved settings', async () => {
  await openPublish({ publicCopy: PUBLIC_COPY });

  await pressTestId('publish-button');

  expect(getRequestBodies('post', PUBLISH_PATH)).toEqual([
    { description: 'Steep.', hidesEnds: false },
  ]);
});

test('cannot publish until the preview of a changed setting has loaded', async () => {
  await openPublish();
  deferReply(apiStub.onPost(PREVIEW_PATH));

  await pressTestId('hide-ends-switch');

  expect(screen.getByTestId('publish-button')).toBeDisabled();
});

test('cannot publish when trimming leaves nothing', async () => {
  apiStub.onPost(PREVIEW_PATH).reply(200, { outlines: [], distanceM: 0, hiddenDistanceM: 400 });

  await openPublish();

  expect(screen.getByText('Nothing left to publish')).toBeOnTheScreen();
  expect(screen.getByTestId('publish-button')).toBeDisabled();
});

test('keeps the description when publishing fails', async () => {
  apiStub.onPost(PUBLISH_PATH).reply(...RATE_LIMIT_REPLY);
  await openPublish();
  typeDescription('Quiet before nine.');

  await pressTestId('publish-button');

  expect(screen.getByTestId('description-input')).toHaveDisplayValue('Quiet before nine.');
});

test('leaves a typed description only after a confirmation', async () => {
  await openPublish();
  typeDescription('Quiet before nine.');

  await pressTestId('back-button');
  expect(getCurrentRoute().name).toBe('Publish');

  await pressTestId('sheet-confirm');
  expect(getCurrentRoute().name).toBe('Library');
});

test('unpublishes after a confirmation', async () => {
  apiStub.onDelete(PUBLISH_PATH).reply(204);
  await openPublish({ publicCopy: PUBLIC_COPY });

  await pressTestId('unpublish-button', 'sheet-confirm');

  expect(screen.getByText('Route unpublished')).toBeOnTheScreen();
});

test.each([
  ['Strava routes stay private', { source: 'strava' }],
  ['Hidden by a moderator', { publicCopy: { ...PUBLIC_COPY, isHidden: true } }],
  ['Analyse it first', { analysis: undefined, analysisSummary: undefined }],
])('explains "%s" instead of showing the form', async (expected, overrides) => {
  await openPublish(overrides);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByTestId('publish-button')).toBeNull();
});
