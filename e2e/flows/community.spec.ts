import {
  createComment,
  createUniqueText,
  fetchXp,
  followRider,
  openFollowedRoute,
  openPublishScreen,
  test,
} from '../support/community';
import { setOffline } from '../support/controls';
import { expect } from '../support/fixtures';
import { createAnalysedRoute, fetchRoute, listRoutes } from '../support/routes';
import { holdRequests } from '../support/stubs';

test.describe("on another rider's route", () => {
  test.beforeEach(async ({ page, openApp, follower, publicRoute }) => {
    await openApp(follower);
    await openFollowedRoute(page, publicRoute.name);
  });

  test('acceptance check 10: a rating updates the average and earns 2 XP, and another replaces it', async ({
    page,
    follower,
  }) => {
    const firstReply = page.waitForResponse('**/rating');
    await page.getByRole('radio', { name: '4 stars' }).click();
    await expect(page.getByTestId('average-rating')).toHaveText(/^4\.0\s*1 rating$/);
    await firstReply;
    expect(await fetchXp(follower)).toBe(2);

    const secondReply = page.waitForResponse('**/rating');
    await page.getByRole('radio', { name: '5 stars' }).click();
    expect(await (await secondReply).json()).toEqual({
      averageRating: 5,
      ratingCount: 1,
      xpAwarded: 0,
    });
    await expect(page.getByTestId('average-rating')).toHaveText(/^5\.0\s*1 rating$/);
    expect(await fetchXp(follower)).toBe(2);
  });

  test('a rider unfollows and follows an author', async ({ page, follower, publicRoute }) => {
    const fetchIsFollowed = async () =>
      (await (await follower.api.get(`riders/${publicRoute.ownerId}`)).json()).isFollowed;

    await page.getByRole('button', { name: 'Following', exact: true }).click();
    await expect.poll(fetchIsFollowed).toBe(false);

    await page.getByRole('button', { name: 'Follow', exact: true }).click();
    await expect.poll(fetchIsFollowed).toBe(true);
    await expect(page.getByTestId('rider-row')).toContainText('1 follower');
  });

  test('a free rider saves a copy without using an analysis', async ({
    page,
    follower,
    publicRoute,
  }) => {
    await page.getByTestId('save-copy-button').click();
    await page.getByTestId('open-copy-button').click();

    await expect(page.getByTestId('route-name')).toHaveText(publicRoute.name);
    await expect(page.getByTestId('route-score')).toBeVisible();
    expect(await (await follower.api.get('me')).json()).toMatchObject({
      entitlement: 'free',
      analysesThisMonth: 0,
    });
  });

  test('a comment written offline is kept and sent on Retry', async ({ page }) => {
    const routeScreen = page.getByTestId('public-route-screen');
    await expect(page.getByText('No comments yet')).toBeVisible();
    await setOffline(page, true);
    await page.getByTestId('write-comment-button').click();
    await page.getByTestId('sheet-input').fill('Water at km 12.');
    await page.getByTestId('sheet-submit').click();
    await expect(page.getByTestId('unsent-comment')).toContainText('Not sent');

    await setOffline(page, false);
    await expect(routeScreen.getByTestId('offline-banner')).toBeHidden();
    await page.getByTestId('unsent-comment').getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByTestId('comment')).toContainText('Water at km 12.');
    await expect(page.getByTestId('unsent-comment')).toBeHidden();
  });
});

test('acceptance check 11: a rider cannot follow themselves', async ({
  page,
  openApp,
  author,
  publicRoute,
}) => {
  await openApp(author);
  await page.getByTestId('tab-profile').click();
  await page.getByTestId('published-count').click();
  await page.getByTestId('rider-screen').getByText(publicRoute.name).click();

  await expect(page.getByTestId('rider-row')).toContainText('0 followers');
  await expect(page.getByTestId('follow-button')).toHaveCount(0);
  await expect(followRider(author, author)).rejects.toThrow('self_follow');
});

test('another rider finds a published route in Discover', async ({
  page,
  openApp,
  author,
  follower,
}) => {
  const name = createUniqueText('Rabassa');
  await createAnalysedRoute(author, 'la-rabassa.gpx', { name });
  await openApp(author);
  await openPublishScreen(page, name);
  await expect(page.getByTestId('privacy-preview')).toContainText('Hidden:');
  await page.getByTestId('description-input').fill('Quiet before nine.');
  await page.getByTestId('publish-button').click();
  await expect(page.getByTestId('public-route-screen')).toBeVisible();

  await openApp(follower);
  await openFollowedRoute(page, name);

  await expect(page.getByText('Quiet before nine.')).toBeVisible();
});

test.describe('on the Publish screen of a public route', () => {
  test.beforeEach(async ({ page, openApp, author, publicRoute }) => {
    await openApp(author);
    await openPublishScreen(page, publicRoute.name);
  });

  test('an update changes the description and keeps ratings and comments', async ({
    page,
    follower,
    publicRoute,
  }) => {
    await follower.api.post(`routes/${publicRoute.id}/rating`, { data: { stars: 4 } });
    await createComment(follower, publicRoute.id, 'Water at km 12.');

    await page.getByTestId('description-input').fill('Resurfaced in May.');
    await page.getByRole('button', { name: 'Update public route' }).click();

    await expect(page.getByTestId('public-route-screen')).toContainText('Resurfaced in May.');
    await expect(page.getByTestId('average-rating')).toHaveText(/^4\.0\s*1 rating$/);
    await expect(page.getByTestId('comment')).toContainText('Water at km 12.');
  });

  test('Unpublish removes the public copy and keeps the own route', async ({
    page,
    author,
    follower,
    publicRoute,
  }) => {
    await page.getByTestId('unpublish-button').click();
    await page.getByTestId('sheet-confirm').click();

    await expect(page.getByTestId('publish-screen')).toBeHidden();
    await expect(page.getByTestId('route-name')).toHaveText(publicRoute.name);
    await expect(fetchRoute(follower, publicRoute.id)).rejects.toThrow('not_found');
    expect(await listRoutes(author)).toHaveLength(1);
  });
});

test("a press on the author's name survives the loading of their profile", async ({
  page,
  openApp,
  author,
  follower,
  publicRoute,
}) => {
  const releaseRequests = await holdRequests(page, `**/api/riders/${author.user.id}`);
  await openApp(follower);
  await openFollowedRoute(page, publicRoute.name);
  await page.getByTestId('rider-link').hover();

  await page.mouse.down();
  releaseRequests();
  await expect(page.getByTestId('follow-button')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByTestId('rider-screen')).toBeVisible();
});
