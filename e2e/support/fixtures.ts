import path from 'node:path';

import { test as baseTest, expect, type APIRequestContext } from '@playwright/test';

import type {} from '../../dev/preview/controls.types';
import type { Session } from '../../src/lib/api.gen';
import { createEmail, createSession, storeSession } from './accounts';
import { saveScreenshots } from './screenshots';

export { expect };

export interface TestRider extends Session {
  /** Sends requests as this rider and throws on an error status. Paths are relative: `routes`. */
  api: APIRequestContext;
}

interface RiderOptions {
  /** Defaults to a new address, and so to a new account on its trial. */
  email?: string;
  hasExpiredTrial?: boolean;
}

interface Fixtures {
  language: string;
  createRider(options?: RiderOptions): Promise<TestRider>;
  /** Opens the app on Library, signed in as `rider` or else as a new rider. */
  openApp(rider?: TestRider): Promise<TestRider>;
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },

  language: ({ locale }, provideFixture) =>
    provideFixture(new Intl.Locale(locale ?? 'en').language),

  createRider: async ({ playwright, request, baseURL, language }, provideFixture) => {
    const apiContexts: APIRequestContext[] = [];
    await provideFixture(async ({ email = createEmail(), hasExpiredTrial = false } = {}) => {
      const { token } = await createSession(request, email, language);
      const api = await playwright.request.newContext({
        baseURL: `${baseURL}/api/`,
        extraHTTPHeaders: { Authorization: `Bearer ${token}`, 'Accept-Language': language },
        failOnStatusCode: true,
      });
      apiContexts.push(api);
      if (hasExpiredTrial) {
        await api.post('dev/expire-trial', { data: { email } });
      }
      const userResponse = await api.get('me');
      return { token, user: await userResponse.json(), api };
    });
    await Promise.all(apiContexts.map(api => api.dispose()));
  },

  openApp: ({ page, createRider }, provideFixture) =>
    provideFixture(async givenRider => {
      const rider = givenRider ?? (await createRider());
      await storeSession(page, { token: rider.token, user: rider.user });
      await page.goto('/');
      await expect(page.getByTestId('tab-library')).toBeVisible();
      return rider;
    }),

  captureScreen: ({ page, language }, provideFixture, { file }) =>
    provideFixture(name => saveScreenshots(page, path.basename(file, '.spec.ts'), name, language)),
});
