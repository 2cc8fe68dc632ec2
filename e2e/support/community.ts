import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Comment, Route, User } from '../../src/lib/api.gen';
import { test as baseTest, expect, type TestRider } from './fixtures';
import { createAnalysedRoute } from './routes';

interface Fixtures {
  author: TestRider;
  /** A free rider who follows `author`. */
  follower: TestRider;
  /** The public copy of a route of `author`. */
  publicRoute: Route;
}

export const test = baseTest.extend<Fixtures>({
  author: async ({ createRider }, provideFixture) => provideFixture(await createRider()),
  follower: async ({ createRider, author }, provideFixture) => {
    const follower = await createRider({ hasExpiredTrial: true });
    await followRider(follower, author);
    await provideFixture(follower);
  },
  publicRoute: async ({ author }, provideFixture) => {
    const name = createUniqueText('Volta');
    const route = await createAnalysedRoute(author, 'volta-coll-ordino.gpx', { name });
    await provideFixture(await publishRoute(author, route.id));
  },
});

/** Tests share one community, so each finds its own items by a unique text. */
export function createUniqueText(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

/** Resolves with the public copy. */
export async function publishRoute({ api }: TestRider, routeId: string): Promise<Route> {
  const response = await api.post(`routes/${routeId}/publish`, { data: {} });
  return response.json();
}

export async function createComment(
  { api }: TestRider,
  routeId: string,
  text: string,
): Promise<Comment> {
  const response = await api.post('comments', { data: { routeId, text } });
  return response.json();
}

export async function followRider({ api }: TestRider, followee: TestRider) {
  await api.post('follows', { data: { followeeId: followee.user.id } });
}

export async function fetchXp({ api }: TestRider): Promise<number> {
  const user: User = await (await api.get('me')).json();
  return user.xp;
}

/** Opens Discover's list. The filter for followed riders excludes other tests' routes. */
export async function openFollowedRouteList(page: Page) {
  await page.getByTestId('tab-discover').click();
  await page.getByTestId('view-mode-list').click();
  await page.getByTestId('filter-authors').click();
  await page.getByTestId('option-followed').click();
}

export async function openFollowedRoute(page: Page, name: string) {
  await openFollowedRouteList(page);
  await page.getByTestId('discover-list').getByText(name).click();
  await expect(page.getByTestId('average-rating')).toBeVisible();
}

/** Starts on Library. */
export async function openPublishScreen(page: Page, routeName: string) {
  await page.getByTestId('library-screen').getByText(routeName).click();
  await page.getByTestId('route-menu').click();
  await page.getByTestId('action-publish').click();
  await expect(page.getByTestId('publish-screen')).toBeVisible();
}
