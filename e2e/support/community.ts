import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Comment, Route, User } from '../../src/lib/api.gen';
import { expect, type TestRider } from './fixtures';
import { createAnalysedRoute } from './routes';

/** Tests share one community, so each finds its own items by a unique text. */
export function createUniqueText(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

/** Resolves with the public copy. */
export async function publishSample(author: TestRider, name: string): Promise<Route> {
  const route = await createAnalysedRoute(author, 'volta-coll-ordino.gpx', { name });
  const response = await author.api.post(`routes/${route.id}/publish`, { data: {} });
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

/** Opens a route from Discover. The filter keeps other tests' routes from pushing it down the list. */
export async function openFollowedRoute(page: Page, name: string) {
  await page.getByTestId('tab-discover').click();
  await page.getByTestId('view-mode-list').click();
  await page.getByTestId('filter-authors').click();
  await page.getByTestId('option-followed').click();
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
