import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { pressTestId } from '../../jest/interactions';
import { advanceTime, getCurrentRoute } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';
import { buildAnalysis, buildHazard, buildRoute, buildSegment } from '../../jest/routeBuilders';
import { getMapProps, openRouteScreen } from '../../jest/routeScreens';
import { buildRouteWeather } from '../../jest/weatherBuilders';
import { setUnits } from '../stores/settings';

const openRoute = (route = {}, options = {}) =>
  openRouteScreen('RouteDetail', buildRoute(route), options);
const openAnalysis = analysis => openRoute({ analysis: buildAnalysis(analysis) });

describe('an analysed route', () => {
  test('shows its score', async () => {
    await openRoute();

    expect(
      screen.getByRole('button', { name: 'Score 3 out of 5, Moderate risk' }),
    ).toBeOnTheScreen();
  });

  test('shows its distance', async () => {
    await openRoute();

    expect(screen.getByTestId('route-distance')).toHaveTextContent(/10\.0 km/);
  });

  test('lists its hazards by type, with advice', async () => {
    await openRoute();

    expect(screen.getByTestId('hazard-list')).toHaveTextContent(
      /Dangerous roads · 1.*CG-2, 80 km\/h.*Ride in single file\..*Tunnels · 1/,
    );
  });

  test('gives the weekday of a hazard that is passed on a later day than the start', async () => {
    await openAnalysis({ hazards: [buildHazard({ passAt: '2027-05-07T21:23:00Z' })] });

    expect(screen.getByTestId('hazard-row-tunnel')).toHaveTextContent(/Fri 23:23/);
  });

  test.each([
    ['without a planned start', null, 'trial', 1],
    ['with a planned start', '2027-05-08T06:00:00Z', 'trial', 0],
    ['of a free rider', null, 'free', 0],
  ])(
    'offers a choice of start only when it applies: %s',
    async (_name, plannedStartAt, entitlement, expected) => {
      const analysis = buildAnalysis({ weather: buildRouteWeather() });
      await openRoute({ analysis, plannedStartAt }, { user: { entitlement } });

      expect(screen.queryAllByText('Choose your day and time')).toHaveLength(expected);
    },
  );

  test('describes the profile to a screen reader', async () => {
    await openRoute();

    expect(
      screen.getByLabelText(
        'Elevation profile over 10.0 km. Lowest point 1,000 m, highest 1,300 m. 2 hazards marked',
      ),
    ).toBeOnTheScreen();
  });

  test('marks hazards on a profile without elevation', async () => {
    const profile = { distancesM: [0, 10_000], elevationsM: [null, null], elapsedS: [0, 1440] };
    await openRoute({ profile, gainM: null });

    expect(screen.getByLabelText(/This route has no elevation data/)).toBeOnTheScreen();
    expect(screen.getByTestId('profile-pin-tunnel')).toBeOnTheScreen();
  });

  test('explains the score when its badge is pressed', async () => {
    const terms = [{ type: 'tunnel', hazardCount: 1, severitySum: 1, weight: 1.5, points: 1.5 }];
    await openAnalysis({
      score: 4,
      scoreBreakdown: { terms, weightedSum: 1.5, checkedDistanceM: 10_000, penalty: 1.5 },
    });

    await pressTestId('route-score');

    expect(screen.getByTestId('score-sheet')).toHaveTextContent(
      /Total severity 1 × weight 1\.5.*5 − 1\.50 = 3\.50/,
    );
  });

  test("gives the score's interval in the rider's units", async () => {
    const scoreBreakdown = { terms: [], weightedSum: 0, checkedDistanceM: 20_000, penalty: 0 };
    await openAnalysis({ score: 5, scoreBreakdown });
    await act(async () => setUnits('imperial'));

    await pressTestId('route-score');

    expect(screen.getByTestId('score-penalty')).toHaveTextContent(/Points per 6\.2 mi/);
  });

  test('says what was checked and credits the sources', async () => {
    const incidents = { status: 'unchecked', dataAt: null, attributions: [] };
    await openAnalysis({ sources: { ...buildAnalysis().sources, incidents } });

    expect(screen.getByTestId('checked-sources')).toHaveTextContent(
      /100% checked · map of 6 May · roadworks not checked.*© OpenStreetMap contributors · Sample weather/,
    );
  });

  test('shows the rest of a long group on request', async () => {
    const hazards = Array.from({ length: 9 }, (_value, index) =>
      buildHazard({ id: `hazard-${index}`, startDistanceM: index * 1000 }),
    );
    await openAnalysis({ hazards });

    fireEvent.press(screen.getByText('Show 4 more'));

    expect(screen.getAllByTestId('hazard-row-tunnel')).toHaveLength(9);
  });
});

describe('the changes since the previous analysis', () => {
  const buildChanges = overrides => ({
    previousAnalysisId: 'analysis-0',
    previousCreatedAt: '2027-05-04T10:00:00Z',
    previousScore: 3,
    items: [],
    notRecheckedSources: [],
    ...overrides,
  });

  test('are summed up with what was not rechecked', async () => {
    const change = { type: 'closure', cause: 'road_closed', startDistanceM: 0, detail: 'CG-2' };
    const items = ['gone', 'new', 'new'].map(kind => ({ ...change, kind }));
    const weather = { status: 'unchecked', dataAt: null, attributions: [] };
    await openAnalysis({
      sources: { ...buildAnalysis().sources, weather },
      changes: buildChanges({ items, notRecheckedSources: ['weather'] }),
    });

    expect(screen.getByTestId('changes-row')).toHaveTextContent(
      /2 new hazards · 1 hazard gone.*Weather not rechecked/,
    );
  });

  test('name a source that only the current analysis checked', async () => {
    await openAnalysis({ changes: buildChanges({ notRecheckedSources: ['weather'] }) });

    expect(screen.getByTestId('changes-row')).toHaveTextContent(/Weather not compared/);
  });

  test('give a changed score when no compared hazard differs', async () => {
    await openAnalysis({ score: 3, changes: buildChanges({ previousScore: 5 }) });

    expect(screen.getByTestId('changes-row')).toHaveTextContent(/The score went from 5 to 3/);
  });
});

describe('incomplete checks', () => {
  test('"No hazards found" comes with the unchecked source', async () => {
    await openAnalysis({ score: 5, hazards: [], uncheckedSources: ['incidents'] });

    expect(screen.getByTestId('no-hazards')).toHaveTextContent(
      /No hazards found.*Roadworks not checked/,
    );
  });

  test('an incomplete forecast that found a hazard is described as partial', async () => {
    await openAnalysis({ hazardTypes: ['weather'], uncheckedSources: ['weather'] });

    expect(screen.getByText('Weather unavailable for part of the ride')).toBeOnTheScreen();
  });

  test('a route without a score names the covered regions and claims nothing', async () => {
    await openAnalysis({
      score: null,
      noScoreReason: 'outside_coverage',
      checkedPercent: 0,
      hazards: [],
    });

    expect(screen.getByTestId('banner-coverage')).toHaveTextContent(/Regions covered: Andorra\./);
    expect(screen.queryByText('No hazards found')).toBeNull();
  });

  test('an unmatched stretch is drawn dashed', async () => {
    const segments = [
      buildSegment({ endDistanceM: 7000 }),
      buildSegment({ startDistanceM: 7000, osmWayId: null }),
    ];
    await openAnalysis({ hazards: [], segments });

    expect(getMapProps().polylines.map(({ isDashed }) => isDashed)).toEqual([false, true]);
  });
});

describe('states', () => {
  test.each([
    ['pending', { status: 'pending', analysis: undefined }, /Not analysed yet/],
    ['failed', { status: 'failed' }, /The analysis failed/],
    ['analysing', { status: 'analysing' }, /Checking your route/],
    ['old', { analysis: buildAnalysis({ createdAt: '2027-05-04T10:00:00Z' }) }, /2 days ago/],
    ['paceChanged', { analysis: buildAnalysis({ isPaceOutdated: true }) }, /pace has changed/],
  ])('explains the %s state', async (state, route, expected) => {
    await openRoute(route);

    expect(screen.getByTestId(`banner-${state}`)).toHaveTextContent(expected);
  });

  test('an old analysis names the planned start that a new one would use', async () => {
    const analysis = buildAnalysis({ createdAt: '2027-05-04T10:00:00Z' });
    await openRoute({ analysis, plannedStartAt: '2027-05-08T06:00:00Z' });

    expect(screen.getByTestId('banner-old')).toHaveTextContent(/for your start \(Sat 08:00\)/);
  });

  test('an analysis of 23 hours invites no new one', async () => {
    await openAnalysis({ createdAt: '2027-05-05T11:00:00Z' });

    expect(screen.queryByTestId('banner-reanalyse')).toBeNull();
  });

  test('a running analysis shows its result by itself', async () => {
    await openRoute({ status: 'analysing', analysis: undefined });
    apiStub.onGet('/routes/route-1').reply(200, buildRoute());

    await advanceTime(2500);

    expect(screen.getByTestId('hazard-list')).toBeOnTheScreen();
  });

  test('a deleted route says so', async () => {
    await renderSignedInApp();

    await navigateTo('RouteDetail', { routeId: 'deleted' });

    expect(screen.getByText('This route is gone')).toBeOnTheScreen();
  });

  test('a past analysis has no menu and no export', async () => {
    apiStub.onGet('/analyses/analysis-0').reply(200, buildRoute());
    await renderSignedInApp();

    await navigateTo('RouteDetail', { routeId: 'route-1', analysisId: 'analysis-0' });

    expect(screen.getByTestId('banner-past')).toBeOnTheScreen();
    expect(screen.queryByTestId(/route-menu|export-button/)).toBeNull();
  });

  test('offline, the base is blank and Re-analyse is disabled with the reason', async () => {
    const { services } = await openRoute();
    await act(async () => services.networkStatus.setOnline(false));

    await pressTestId('route-menu');

    expect(getMapProps().base).toBe('blank');
    expect(screen.getByTestId('action-reanalyse')).toBeDisabled();
    expect(screen.getByTestId('action-reanalyse')).toHaveTextContent(/You're offline/);
  });
});

describe('actions', () => {
  test('another bike type starts an analysis with it', async () => {
    apiStub.onPost('/routes/route-1/analyse').reply(202, { routeId: 'route-1' });
    await openRoute();

    await pressTestId('route-menu', 'action-bike-type', 'option-gravel');

    expect(getRequestBodies('post', '/routes/route-1/analyse')).toEqual([{ bikeType: 'gravel' }]);
  });

  test('a free rider confirms before Re-analyse spends an analysis', async () => {
    await openRoute({}, { user: { entitlement: 'free' } });

    await pressTestId('route-menu', 'action-reanalyse');

    expect(screen.getByTestId('sheet-confirm')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/routes/route-1/analyse')).toEqual([]);
  });

  test('Undo detour shows the restored route', async () => {
    const restoredRoute = buildRoute({ distanceM: 9000 });
    await openRoute({ canUndoDetour: true });
    apiStub.onPost('/routes/route-1/undo-detour').reply(200, restoredRoute);
    apiStub.onGet('/routes/route-1').reply(200, restoredRoute);

    await pressTestId('route-menu', 'action-undo-detour');

    expect(screen.getByTestId('route-distance')).toHaveTextContent(/9\.0 km/);
  });

  test('Share to community opens Publish', async () => {
    await openRoute();

    await pressTestId('route-menu', 'action-publish');

    expect(getCurrentRoute()).toMatchObject({ name: 'Publish', params: { routeId: 'route-1' } });
  });
});
