import { fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildAnalysisSummary, buildPage } from '../../jest/builders';
import { ANALYSE_PATH } from '../../jest/importSupport';
import { pressTestId } from '../../jest/interactions';
import { getCurrentRoute } from '../../jest/render';
import {
  buildAnalysis,
  buildCoordinate,
  buildHazard,
  buildRoute,
  encodeTrack,
} from '../../jest/routeBuilders';
import { getMapProps, openRouteScreen } from '../../jest/routeScreens';

const STALE_ANALYSIS = { code: 'analysis_stale', message: 'This analysis is too old.' };

function buildAlternative(overrides = {}) {
  return {
    id: 'alternative-1',
    hazardId: 'hazard-1',
    addedDistanceM: 1400,
    addedGainM: 21,
    addedTimeS: -120,
    newScore: 4,
    result: buildAnalysisSummary({ score: 4, hazardCount: 1 }),
    polyline: encodeTrack([
      [buildCoordinate(1500), buildCoordinate(2200, 500), buildCoordinate(3000)],
    ]).polylines[0],
    startDistanceM: 1500,
    endDistanceM: 3000,
    viaRoadType: 'local',
    ...overrides,
  };
}

function openAlternatives(status, body, route = buildRoute()) {
  apiStub.onGet('/hazards/hazard-1/alternatives').reply(status, body);
  return openRouteScreen('Alternatives', route, { hazardId: 'hazard-1' });
}

const openDetours = (...alternatives) => openAlternatives(200, buildPage(alternatives));

/** Makes a requested analysis end with `route`. */
function stubReanalysis(route) {
  apiStub.onPost(ANALYSE_PATH).reply(() => {
    apiStub.onGet('/routes/route-1').reply(200, route);
    return [202, { routeId: 'route-1' }];
  });
}

const buildReanalysedRoute = hazards =>
  buildRoute({ analysis: buildAnalysis({ id: 'analysis-2', hazards }) });

test('compares a detour by distance, gain, time and score', async () => {
  await openDetours(buildAlternative());

  expect(screen.getByTestId('alternative-card')).toHaveTextContent(
    /By local roads.*4\/5\+1\.4 kmDistance\+21 mGain−2 minTime/,
  );
});

test('an added gain without terrain data is unknown', async () => {
  await openDetours(buildAlternative({ addedGainM: null }));

  expect(screen.getByTestId('alternative-card')).toHaveTextContent(/UnknownGain/);
});

test('draws the chosen detour above the others', async () => {
  await openDetours(buildAlternative(), buildAlternative({ id: 'second', viaRoadLabel: 'CS-210' }));

  fireEvent.press(screen.getByText('Via CS-210'));

  const [topmost] = [...getMapProps().polylines].sort(
    (first, second) => second.zIndex - first.zIndex,
  );
  expect(topmost.id).toBe('second');
});

test('frames the whole section that the chosen detour replaces', async () => {
  await openDetours(buildAlternative({ endDistanceM: 5000 }));

  expect(getMapProps().camera.bounds.north).toBeGreaterThan(buildCoordinate(5000).lat);
});

test('says so when there is no detour', async () => {
  await openDetours();

  expect(screen.getByText('No safer detour found')).toBeOnTheScreen();
});

test('searches again for another hazard', async () => {
  apiStub.onGet('/hazards/hazard-2/alternatives').reply(200, buildPage([buildAlternative()]));
  await openDetours();

  await pressTestId('choose-hazard', 'hazard-row-dangerous_road');

  expect(screen.getByText('Hazard 2 of 2 · 1 detour found')).toBeOnTheScreen();
});

describe('the hazard chooser', () => {
  test('gives the weekday of a pass time after midnight', async () => {
    const hazards = [
      buildHazard(),
      buildHazard({ id: 'late', passAt: '2027-05-07T00:15:00+02:00' }),
    ];
    await openAlternatives(
      200,
      buildPage([]),
      buildRoute({ analysis: buildAnalysis({ hazards }) }),
    );

    await pressTestId('choose-hazard');

    expect(screen.getByText(/Fri 00:15/)).toBeOnTheScreen();
  });

  test('lists every hazard of a long list', async () => {
    const hazards = Array.from({ length: 8 }, (_value, index) =>
      buildHazard({ id: `hazard-${index + 1}` }),
    );
    await openAlternatives(
      200,
      buildPage([]),
      buildRoute({ analysis: buildAnalysis({ hazards }) }),
    );

    await pressTestId('choose-hazard');

    expect(screen.getAllByTestId('hazard-row-tunnel')).toHaveLength(8);
  });
});

test('Apply leaves the screen', async () => {
  apiStub.onPost('/alternatives/alternative-1/apply').reply(202, buildReanalysedRoute([]));
  await openDetours(buildAlternative());

  await pressTestId('apply-detour');

  expect(getCurrentRoute().name).toBe('Library');
});

test('Apply can be undone from the toast', async () => {
  apiStub.onPost('/alternatives/alternative-1/apply').reply(202, buildReanalysedRoute([]));
  apiStub.onPost('/routes/route-1/undo-detour').reply(200, buildRoute());
  await openDetours(buildAlternative());

  await pressTestId('apply-detour', 'toast-action');

  expect(screen.getByText('Detour undone')).toBeOnTheScreen();
});

test('a stale Apply shows the reason and the current detours', async () => {
  const error = { code: 'alternative_stale', message: 'This detour is out of date.' };
  apiStub.onPost('/alternatives/alternative-1/apply').reply(409, error);
  await openDetours(buildAlternative());
  apiStub.onGet('/hazards/hazard-1/alternatives').reply(200, buildPage([]));

  await pressTestId('apply-detour');

  expect(screen.getByText('This detour is out of date.')).toBeOnTheScreen();
  expect(screen.getByText('No safer detour found')).toBeOnTheScreen();
});

test('a weather hazard offers a better start, which one press adopts', async () => {
  const betterStart = { startAt: '2027-05-07T08:00:00Z', reason: 'no_hazards', hazardCount: 0 };
  const route = buildReanalysedRoute([buildHazard({ type: 'weather', cause: 'wind' })]);
  stubReanalysis(route);
  await openAlternatives(200, { ...buildPage([]), betterStart }, route);

  await pressTestId('use-better-start');

  expect(getRequestBodies('post', ANALYSE_PATH)).toEqual([{ startAt: '2027-05-07T08:00:00Z' }]);
});

describe('a stale analysis', () => {
  test('is repeated first, and the same hazard gets its detours', async () => {
    apiStub.onGet('/hazards/renewed/alternatives').reply(200, buildPage([buildAlternative()]));
    stubReanalysis(
      buildReanalysedRoute([
        buildHazard({ id: 'other', startDistanceM: 500, severity: 3 }),
        buildHazard({ id: 'renewed' }),
      ]),
    );

    await openAlternatives(409, STALE_ANALYSIS);

    expect(await screen.findByText('Hazard 2 of 2 · 1 detour found')).toBeOnTheScreen();
  });

  test('says when the new one no longer has the hazard', async () => {
    stubReanalysis(buildReanalysedRoute([]));

    await openAlternatives(409, STALE_ANALYSIS);

    expect(await screen.findByTestId('hazard-gone')).toBeOnTheScreen();
  });

  test('is not repeated again after a failure', async () => {
    stubReanalysis(buildRoute({ status: 'failed' }));

    await openAlternatives(409, STALE_ANALYSIS);

    expect(await screen.findByText('This analysis is too old.')).toBeOnTheScreen();
    expect(getRequestBodies('post', ANALYSE_PATH)).toHaveLength(1);
  });
});

test('a free rider gets Paywall', async () => {
  await openRouteScreen('Alternatives', buildRoute(), { user: { entitlement: 'free' } });

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'alternatives' } });
});
