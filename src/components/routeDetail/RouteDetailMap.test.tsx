import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../../jest/fakeServices';
import { pressTestId } from '../../../jest/interactions';
import { advanceTime, getCurrentRoute } from '../../../jest/render';
import { navigateTo } from '../../../jest/renderApp';
import {
  buildAnalysis,
  buildCoordinate,
  buildHazard,
  buildRoute,
  encodeTrack,
} from '../../../jest/routeBuilders';
import { getMapProps, openRouteScreen } from '../../../jest/routeScreens';
import { buildRouteWeather } from '../../../jest/weatherBuilders';
import { calculateViewport } from '../../services/mapCamera';

const openRoute = (route = {}, options = {}) =>
  openRouteScreen('RouteDetail', buildRoute(route), options);

async function settleCamera(zoom) {
  const viewport = calculateViewport(
    { center: buildCoordinate(5000), zoom },
    { width: 390, height: 340 },
  );
  await act(async () => getMapProps().onCameraSettle(viewport, { isGesture: true }));
}

async function pressMap(coordinate) {
  await settleCamera(12);
  await act(async () => getMapProps().onPress(coordinate));
}

describe('the point sheet', () => {
  test('gives every detail of a position pressed on the map', async () => {
    await openRoute();

    await pressMap(buildCoordinate(7000, 100));

    expect(screen.getByTestId('point-sheet')).toHaveTextContent(
      /Distance7\.0 kmAltitude1,220 mGradient−4%Road typeSecondary roadSurfaceAsphaltSpeed limit60 km\/hPassing time12:19.*Dangerous road for 2\.0 km/,
    );
  });

  test('gives the weekday of a pass time after midnight', async () => {
    await openRoute({ analysis: buildAnalysis({ weatherFor: '2027-05-06T23:50:00+02:00' }) });

    await pressMap(buildCoordinate(7000, 100));

    expect(screen.getByTestId('point-time')).toHaveTextContent('Passing timeFri 00:09');
  });

  test('closes on a press far from the track', async () => {
    await openRoute();
    await pressTestId('map-pin-tunnel');

    await pressMap(buildCoordinate(7000, 3000));

    expect(screen.queryByTestId('point-sheet')).toBeNull();
  });

  test('offers each pass of an out-and-back', async () => {
    await openRoute(encodeTrack([[buildCoordinate(0), buildCoordinate(5000), buildCoordinate(0)]]));
    await pressMap(buildCoordinate(1000));

    await pressTestId('pass-2');

    expect(screen.getByTestId('point-distance')).toHaveTextContent('Distance9.0 km');
  });

  test('opens where a drag along the profile ends', async () => {
    await openRoute();

    fireGestureHandler(getByGestureTestId('profile-pan'), [
      { x: 100 },
      { state: State.END, x: 5000 },
    ]);
    await advanceTime();

    expect(screen.getByTestId('point-distance')).toHaveTextContent('Distance10.0 km');
  });

  test("leaves the hazard's row selected after its pin was pressed", async () => {
    await openRoute();

    await pressTestId('map-pin-tunnel', 'close-point');

    expect(screen.getByTestId('hazard-row-tunnel')).toBeSelected();
  });

  test('leads to the alternatives for its hazard', async () => {
    await openRoute();

    await pressTestId('hazard-row-tunnel', 'find-detour');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Alternatives',
      params: { hazardId: 'hazard-1' },
    });
  });
});

test('a press on a grouped pin zooms in until its hazards separate', async () => {
  const hazards = [buildHazard(), buildHazard({ id: 'hazard-2', startDistanceM: 2500 })];
  await openRoute({ analysis: buildAnalysis({ hazards }) });
  await settleCamera(11);

  await pressTestId('map-pin-tunnel');
  await settleCamera(getMapProps().camera.zoom);

  expect(screen.getAllByTestId('map-pin-tunnel')).toHaveLength(2);
});

test.each([
  ['beside a pin at the start', 0, { x: 1, y: 0.5 }],
  ['at its centre when no pin covers it', 5000, undefined],
])('the start marker is anchored %s', async (_description, startDistanceM, expected) => {
  await openRoute({ analysis: buildAnalysis({ hazards: [buildHazard({ startDistanceM })] }) });

  await settleCamera(12);

  expect(getMapProps().markers.find(({ id }) => id === 'start').anchor).toEqual(expected);
});

describe('layers', () => {
  test.each(['weather', 'speedLimit', 'surface', 'roadType'])(
    'the legend of %s includes Unknown',
    async layer => {
      await openRoute();

      await pressTestId('layers-button', `layer-${layer}`);

      expect(screen.getByTestId('layer-legend')).toHaveTextContent(/Unknown$/);
    },
  );

  test('the weather layer labels samples that have a hazard at their position', async () => {
    const hazards = [0, 5000, 10_000].map(startDistanceM =>
      buildHazard({ id: `hazard-${startDistanceM}`, startDistanceM }),
    );
    await openRoute({ analysis: buildAnalysis({ hazards, weather: buildRouteWeather() }) });
    await settleCamera(12);

    await pressTestId('layers-button', 'layer-weather');

    expect(screen.getAllByTestId('weather-marker')).toHaveLength(3);
  });

  test('a locked layer leads a free rider to Paywall', async () => {
    await openRoute({}, { user: { entitlement: 'free' } });

    await pressTestId('layers-button', 'layer-surface');

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'layers' } });
  });

  test('a free rider can choose the satellite base', async () => {
    await openRoute({}, { user: { entitlement: 'free' } });

    await pressTestId('layers-button', 'map-base-satellite');

    expect(getMapProps().base).toBe('satellite');
  });
});

describe('Locate me', () => {
  async function locateRider({ permission = 'granted', fix = buildCoordinate(3000, 200) } = {}) {
    const services = createFakeServices();
    services.geolocation.permission = permission;
    services.geolocation.setFix(fix);
    await openRoute({}, { services });
    await pressTestId('locate-button');
    await advanceTime();
    return services;
  }

  test('asks for no permission before it is pressed', async () => {
    const { services } = await openRoute();

    expect(services.geolocation.isGranted).toBe(false);
  });

  test("marks the rider's position", async () => {
    await locateRider();

    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  test('centres the map on a rider near the route', async () => {
    await locateRider();

    expect(getMapProps().camera.center).toEqual(buildCoordinate(3000, 200));
  });

  test('gives the distance of a rider far from the route', async () => {
    await locateRider({ fix: buildCoordinate(35_000) });

    expect(screen.getByText("You're 25.0 km from this route")).toBeOnTheScreen();
  });

  test('says when there is no fix', async () => {
    await locateRider({ fix: null });

    expect(screen.getByText(/Couldn't find your position/)).toBeOnTheScreen();
  });

  test('is marked as off after a refusal', async () => {
    await locateRider({ permission: 'denied' });

    await pressTestId('sheet-cancel');

    expect(screen.getByLabelText('Locate me: location is off')).toBeOnTheScreen();
  });

  test('leads to Settings when the permission is blocked', async () => {
    const { systemApps } = await locateRider({ permission: 'blocked' });

    await pressTestId('sheet-confirm');

    expect(systemApps.hasOpenedSettings).toBe(true);
  });

  test('stops watching when another screen opens', async () => {
    const { geolocation } = await locateRider();
    expect(geolocation.isWatching()).toBe(true);

    await navigateTo('About');

    expect(geolocation.isWatching()).toBe(false);
  });
});
