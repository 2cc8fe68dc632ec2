import { TEST_LOGINS } from '../support/accounts';
import { clickTestIds, setOffline } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openRouteScreen } from '../support/routeDetail';
import { holdRequests } from '../support/stubs';

interface RequestingScreen {
  /** The request that the screen waits for. */
  url: RegExp;
  /** The controls that lead from Library to the screen. */
  testIds?: string[];
  /** Opened directly, because the screen that leads to it would load its data. */
  screenName?: 'RideThrough';
  email?: string;
  /** Offline, the screen shows the saved analysis instead of an error. */
  hasOfflineCopy?: boolean;
}

const ROUTE_URL = /\/api\/routes\/[^/]+$/;

const SCREENS: Record<string, RequestingScreen> = {
  history: { url: /\/api\/analyses(\?|$)/, testIds: ['history-button'] },
  strava: { url: /\/strava\/connection/, testIds: ['import-button', 'source-strava'] },
  route: { url: ROUTE_URL, testIds: ['route-card'] },
  'ride-through': { url: ROUTE_URL, screenName: 'RideThrough' },
  weather: {
    url: /\/weather\/starts/,
    testIds: ['route-card', 'panel-handle', 'weather-card'],
    hasOfflineCopy: true,
  },
  alternatives: {
    url: /\/hazards\/.+\/alternatives/,
    testIds: ['route-card', 'route-menu', 'action-alternatives'],
  },
  publish: {
    url: /\/publication-preview/,
    testIds: ['route-card', 'route-menu', 'action-publish'],
  },
  discover: { url: /\/api\/discover/, testIds: ['tab-discover'] },
  'public-route': { url: ROUTE_URL, testIds: ['tab-discover', 'selected-route-card'] },
  rider: { url: /\/api\/riders\//, testIds: ['tab-profile', 'published-count'] },
  followers: { url: /\/followers/, testIds: ['tab-profile', 'follower-count'] },
  reports: {
    url: /\/api\/reports/,
    testIds: ['tab-profile', 'reports-row'],
    email: TEST_LOGINS.moderator,
  },
};

for (const [name, screen] of Object.entries(SCREENS)) {
  const { url, testIds = [], screenName, email = TEST_LOGINS.trial, hasOfflineCopy } = screen;
  test(`${name} while loading, failed and offline`, async ({
    page,
    createRider,
    openApp,
    captureScreen,
  }) => {
    async function captureState(state: string, testId: string) {
      await expect(page.getByTestId(testId).last()).toBeVisible();
      await captureScreen(`${name}-${state}`);
    }

    await page.route(url, request => request.fulfill({ status: 500 }));
    const releaseRequests = await holdRequests(page, url);
    const rider = await openApp(await createRider({ email }));
    await (screenName ? openRouteScreen(page, rider, screenName) : clickTestIds(page, ...testIds));
    await captureState('loading', 'skeleton');

    releaseRequests();
    await captureState('error', 'error-state');

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await setOffline(page, true);
    if (!hasOfflineCopy) {
      await clickTestIds(page, 'retry-button');
    }
    await captureState('offline', hasOfflineCopy ? 'forecast-report' : 'offline-state');
  });
}
