import { fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildPage, buildToken, buildUser } from '../../jest/builders';
import { createFakeServices } from '../../jest/fakeServices';
import { buildImportPreview, stubImport } from '../../jest/importSupport';
import { pressButton } from '../../jest/interactions';
import { advanceTime } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { useSessionStore } from '../stores/session';

const CONSENT_URL = 'https://strava.test/oauth/authorize?state=s1';
const CALLBACK_URL = 'voral://strava?code=c1&state=s1&scope=read';
const ROUTE = {
  id: '3344556677889900123',
  name: 'Pistes de Pal',
  distanceM: 21_000,
  gainM: null,
  bikeType: 'gravel',
  isPrivate: true,
  outlines: [],
};

function stubConnection(overrides = {}) {
  const connection = { isConfigured: true, isLinked: true, hasPrivateScope: true, ...overrides };
  apiStub.onGet('/strava/connection').reply(200, connection);
}

beforeEach(() => {
  stubImport();
  stubConnection();
  apiStub.onPost('/strava/authorizations').reply(201, { url: CONSENT_URL });
  apiStub.onPut('/strava/connection').reply(() => {
    stubConnection();
    return [200, {}];
  });
  apiStub.onGet('/strava/routes').reply(200, buildPage([ROUTE]));
  apiStub.onGet(`/strava/routes/${ROUTE.id}/preview`).reply(200, buildImportPreview());
});

async function openStrava(options = {}) {
  const { services } = await renderSignedInApp(options);
  await navigateTo('StravaImport');
  await advanceTime();
  return services;
}

async function openConsentPage() {
  stubConnection({ isLinked: false });
  const services = await openStrava();
  await pressButton('Connect with Strava');
  return { services, webView: screen.getByTestId('web-view') };
}

describe('connecting', () => {
  test('lists the routes after consent in the web view', async () => {
    const { webView } = await openConsentPage();

    fireEvent(webView, 'redirect', CALLBACK_URL);

    expect(await screen.findByText('Pistes de Pal')).toBeOnTheScreen();
  });

  test("posts a callback that started the app with the rider's token", async () => {
    const services = createFakeServices();
    services.incomingItems.emit({ kind: 'link', url: CALLBACK_URL });

    await renderSignedInApp({ services });
    await screen.findByText('Pistes de Pal');

    expect(getRequestBodies('put', '/strava/connection')).toEqual([
      { code: 'c1', state: 's1', scope: 'read' },
    ]);
    expect(apiStub.history.put[0].headers.Authorization).toBe(`Bearer ${buildToken()}`);
  });

  test.each([
    ['the account signs in through Google', 'navigate'],
    ['the consent page fails to load', 'error'],
  ])('offers the system browser when %s', async (_name, eventName) => {
    const { services, webView } = await openConsentPage();
    fireEvent(webView, eventName, 'https://accounts.google.com/o/oauth2/auth');

    await pressButton('Continue in browser');

    expect(services.systemApps.openedUrls).toEqual([CONSENT_URL]);
  });

  test('explains a denied consent', async () => {
    const { webView } = await openConsentPage();

    fireEvent(webView, 'redirect', 'voral://strava?error=access_denied&state=s1');

    expect(screen.getByText(/You didn't give permission/)).toBeVisible();
  });

  test('explains an expired consent', async () => {
    const error = { code: 'strava_authorization_expired', message: 'It has expired.' };
    apiStub.onPut('/strava/connection').reply(400, error);
    const { webView } = await openConsentPage();

    fireEvent(webView, 'redirect', CALLBACK_URL);

    expect(await screen.findByText('It has expired.')).toBeVisible();
  });

  test('asks again for private routes that were withheld', async () => {
    stubConnection({ hasPrivateScope: false });
    await openStrava();

    await pressButton('Allow private routes');

    expect(screen.getByTestId('web-view')).toHaveAccessibilityValue({ text: CONSENT_URL });
  });
});

describe('routes', () => {
  test('imports the route with a 19-digit id, with its bike type preselected', async () => {
    const importPath = '/strava/routes/3344556677889900123/import';
    apiStub.onPost(importPath).reply(201, { id: 'route-1' });
    await openStrava();
    await pressButton(/Pistes de Pal/);

    await pressButton('Analyse route');

    expect(getRequestBodies('post', importPath)).toMatchObject([{ bikeType: 'gravel' }]);
  });

  test('loads the next page at the end of the list', async () => {
    const lastPage = buildPage([{ ...ROUTE, id: '2', name: 'La Rabassa' }]);
    apiStub
      .onGet('/strava/routes')
      .reply(({ params }) => [200, params.cursor ? lastPage : { items: [ROUTE], nextCursor: 'c' }]);
    await openStrava();

    fireEvent(screen.getByTestId('strava-route-list'), 'endReached');

    expect(await screen.findByText('La Rabassa')).toBeOnTheScreen();
  });

  test('says so when a search matches nothing', async () => {
    apiStub
      .onGet('/strava/routes')
      .reply(({ params }) => [200, buildPage(params.search === 'tourmalet' ? [] : [ROUTE])]);
    await openStrava();

    fireEvent.changeText(screen.getByRole('searchbox'), 'tourmalet ');

    expect(await screen.findByText('No routes match')).toBeOnTheScreen();
  });

  test('offers no Retry for a route that Strava no longer has', async () => {
    const error = { code: 'strava_route_not_found', message: 'It was deleted.' };
    apiStub.onGet(`/strava/routes/${ROUTE.id}/preview`).reply(404, error);
    await openStrava();

    await pressButton(/Pistes de Pal/);

    expect(screen.getByText('It was deleted.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('refetches the link when a route is refused because the access was revoked', async () => {
    const error = { code: 'strava_access_revoked', message: 'Connect again.' };
    apiStub.onGet(`/strava/routes/${ROUTE.id}/preview`).reply(409, error);
    await openStrava({ user: { stravaLinked: true } });
    apiStub.onGet('/me').reply(200, buildUser({ stravaLinked: false }));

    await pressButton(/Pistes de Pal/);
    await advanceTime();

    expect(useSessionStore.getState().user?.stravaLinked).toBe(false);
  });
});

describe('failures', () => {
  test.each([
    [429, 'strava_rate_limited', 'Strava needs a break'],
    [503, 'strava_unavailable', "Can't reach Strava"],
    [503, 'strava_application_inactive', 'Strava import is paused'],
    [503, 'strava_not_configured', "Strava isn't available"],
    [409, 'strava_access_revoked', 'Connect with Strava'],
  ])('%d %s shows its message with "%s"', async (status, code, expected) => {
    apiStub.onGet('/strava/routes').reply(status, { code, message: 'The cause.' });

    await openStrava();

    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.getByText('The cause.')).toBeVisible();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  test('an unconfigured server offers a GPX file instead of connecting', async () => {
    stubConnection({ isConfigured: false, isLinked: false });

    await openStrava();

    expect(screen.getByRole('button', { name: 'Choose a GPX file' })).toBeVisible();
    expect(screen.queryByText('Connect with Strava')).toBeNull();
  });
});
