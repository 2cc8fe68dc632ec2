import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressTestId } from '../../jest/interactions';
import { advanceTime, renderComponent } from '../../jest/render';
import { buildAnalysis, buildRoute, buildSegment } from '../../jest/routeBuilders';
import { getMapProps, openRouteScreen } from '../../jest/routeScreens';
import { RideThroughView } from '../components/rideThrough/RideThroughView';
import { projectOntoTrack } from '../geometry/passes';
import { getTrack } from '../geometry/track';

const route = buildRoute();
const openRide = () => openRouteScreen('RideThrough', route);

// Reanimated stops its frame loop in a timer, which the next test's clock would discard.
afterEach(() => advanceTime());

/** How far the map's marker moves in two seconds, to the nearest 100 m. */
async function measureAdvance() {
  const getDistanceM = () =>
    projectOntoTrack(getTrack(route), getMapProps().movingMarker.position.get()).distanceM;
  const startM = getDistanceM();
  await advanceTime(2000);
  return Math.round((getDistanceM() - startM) / 100) * 100;
}

async function scrubToFinish() {
  fireGestureHandler(getByGestureTestId('profile-pan'), [
    { x: 100 },
    { state: State.END, x: 5000 },
  ]);
  await advanceTime(200);
}

test.each([
  [1, 100],
  [4, 400],
  [16, 1600],
])('at ×%d the marker moves %d m in two seconds', async (speedFactor, expected) => {
  await openRide();

  await pressTestId(`ride-speed-${speedFactor}`);

  expect(await measureAdvance()).toBe(expected);
});

test('Pause stops the marker', async () => {
  await openRide();

  await pressTestId('ride-toggle');

  expect(await measureAdvance()).toBe(0);
});

test('a skip leads to the announcement of the next hazard', async () => {
  await openRide();

  await pressTestId('ride-toggle', 'ride-skip');
  await advanceTime(200);

  expect(screen.getByTestId('ride-announcement')).toHaveTextContent(
    /Tunnel in 300 mTúnel de Sant Antoni/,
  );
});

test('a pass time after midnight has its weekday', async () => {
  const analysis = buildAnalysis({ weatherFor: '2027-05-06T23:58:00+02:00' });
  await openRouteScreen('RideThrough', buildRoute({ analysis }));

  await pressTestId('ride-toggle', 'ride-skip');
  await advanceTime(200);

  expect(screen.getByTestId('ride-time')).toHaveTextContent('Fri 00:03Passing time');
});

test('a scrub to the finish ends the ride and offers it again', async () => {
  await openRide();

  await scrubToFinish();

  expect(screen.getByText('End of the route')).toBeOnTheScreen();
  expect(screen.getByLabelText('Play again')).toBeOnTheScreen();
});

test('a scrub to the finish ends a paused ride', async () => {
  await openRide();
  await pressTestId('ride-toggle');

  await scrubToFinish();

  expect(screen.getByText('End of the route')).toBeOnTheScreen();
});

test('an unchecked section of a scored route is not announced as free of hazards', async () => {
  const segments = [
    buildSegment({ endDistanceM: 1000, osmWayId: null }),
    buildSegment({ startDistanceM: 1000 }),
  ];
  const analysis = buildAnalysis({ score: 5, hazards: [], segments });

  await openRouteScreen('RideThrough', buildRoute({ analysis }));

  expect(screen.getByTestId('ride-announcement')).not.toHaveTextContent(/No hazards found ahead/);
});

test('a route without an analysis is announced as unchecked', async () => {
  await openRouteScreen('RideThrough', buildRoute({ status: 'pending', analysis: undefined }));

  expect(screen.getByText("This section wasn't checked")).toBeOnTheScreen();
  expect(screen.queryByText('No hazards found ahead')).toBeNull();
});

test('60 frames cause at most 8 renders', async () => {
  const recordRender = jest.fn();
  await renderComponent(
    <Profiler id="ride" onRender={recordRender}>
      <RideThroughView route={route} />
    </Profiler>,
  );
  await advanceTime(1500);
  recordRender.mockClear();

  for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
    await advanceTime(16);
  }

  expect(screen.getByTestId('ride-distance')).toHaveTextContent(/^1\d\d m/);
  expect(recordRender.mock.calls.length).toBeLessThanOrEqual(8);
});
