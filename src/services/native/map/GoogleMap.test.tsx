import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { animateCamera, Marker, Polyline } from 'react-native-maps';
import { dispatchCommand, makeMutable } from 'react-native-reanimated';

import { GoogleMap } from './GoogleMap';
import { DARK_MAP_STYLE } from './googleMapStyles';

jest.mock('react-native-maps', () => require('../../../../jest/mocks/reactNativeMaps'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  dispatchCommand: jest.fn(),
}));
jest.useFakeTimers();

const CENTER = { lat: 42.5, lon: 1.5 };
const CENTER_LAT_LNG = { latitude: 42.5, longitude: 1.5 };
const CAMERA = { center: CENTER, zoom: 12 };
const REGION = { latitude: 0, longitude: 0, latitudeDelta: 10, longitudeDelta: 22.5 };
const LINE = { id: 'track', coordinates: [CENTER, CENTER], color: 'teal', width: 4 };
const PIN = { id: 'pin', coordinate: CENTER, content: <Text>Tunnel</Text>, contentKey: 'tunnel' };

beforeEach(() => jest.clearAllMocks());

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;
const getLineProps = () => screen.UNSAFE_getAllByType(Polyline).map(line => line.props);

function renderMap(props = {}) {
  const onRender = jest.fn();
  const createMap = changes => (
    <Profiler id="map" onRender={onRender}>
      <GoogleMap testID="map" camera={CAMERA} {...props} {...changes} />
    </Profiler>
  );
  render(createMap());
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 256, height: 600 } },
  });
  act(() => getMapProps().onMapReady());
  return { onRender, updateMap: changes => screen.rerender(createMap(changes)) };
}

function dragMap() {
  act(() => getMapProps().onRegionChangeComplete(REGION, { isGesture: true }));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

describe('base', () => {
  test.each([
    ['standard', 'standard'],
    ['satellite', 'satellite'],
    ['blank', 'none'],
  ])('draws %s as Google map type %s', (base, expected) => {
    renderMap({ base });

    expect(getMapProps()).toMatchObject({ provider: 'google', mapType: expected });
  });

  test('has a dark style', () => {
    renderMap({ isDark: true });

    expect(getMapProps().customMapStyle).toBe(DARK_MAP_STYLE);
  });

  test.each([
    ['android', false],
    ['ios', true],
  ])('after a change of theme on %s, is the same native map: %p', (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { updateMap } = renderMap();
    const lightMap = screen.UNSAFE_getByType(MapView);

    updateMap({ isDark: true });

    expect(screen.UNSAFE_getByType(MapView) === lightMap).toBe(expected);
  });

  test("keeps Google's logo above a floating card", () => {
    renderMap({ insets: { bottom: 300 } });

    expect(getMapProps().mapPadding).toEqual({ top: 0, right: 0, bottom: 300, left: 0 });
  });

  test.each([
    ['press', [[CENTER]]],
    ['marker-press', []],
    ['polyline-press', []],
  ])('reports the action %s as the map presses %j', (action, expected) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    getMapProps().onPress({ nativeEvent: { action, coordinate: CENTER_LAT_LNG } });

    expect(onPress.mock.calls).toEqual(expected);
  });
});

describe('camera', () => {
  test('starts fitted to the bounds', () => {
    renderMap({ camera: { bounds: { west: 0, south: -1, east: 45, north: 1 }, padding: 0 } });

    expect(getMapProps().initialCamera).toMatchObject({ center: { longitude: 22.5 }, zoom: 3 });
  });

  test('stays still for an equal camera', () => {
    renderMap().updateMap({ camera: { ...CAMERA } });

    expect(animateCamera).not.toHaveBeenCalled();
  });

  test('returns after a drag when the revision changes', () => {
    const { updateMap } = renderMap();
    dragMap();

    updateMap({ camera: { ...CAMERA, revision: 1 } });

    expect(animateCamera.mock.lastCall[0]).toMatchObject({ center: CENTER_LAT_LNG, zoom: 12 });
  });

  test('is applied again when the insets change', () => {
    renderMap().updateMap({ insets: { bottom: 300 } });

    expect(animateCamera).toHaveBeenCalled();
  });

  test('stays where the user dragged it when the insets change', () => {
    const { updateMap } = renderMap();
    dragMap();

    updateMap({ insets: { bottom: 300 } });

    expect(animateCamera).not.toHaveBeenCalled();
  });

  test('reports the initial viewport and the one after a drag', () => {
    const onCameraSettle = jest.fn();
    renderMap({ onCameraSettle });

    dragMap();

    expect(onCameraSettle.mock.calls).toMatchObject([
      [{ center: CENTER, zoom: 12 }, { isGesture: false }],
      [{ bounds: { west: -11.25, east: 11.25 }, zoom: 4 }, { isGesture: true }],
    ]);
  });
});

describe('polyline', () => {
  test('has its casing directly below it', () => {
    renderMap({ polylines: [{ ...LINE, casingColor: 'white', zIndex: 1 }] });

    expect(getLineProps()).toMatchObject([
      { strokeColor: 'white', strokeWidth: 7, zIndex: 2 },
      { strokeColor: 'teal', strokeWidth: 4, zIndex: 3 },
    ]);
  });

  test('takes taps only when it has a handler', () => {
    renderMap({ polylines: [LINE, { ...LINE, id: 'detour', onPress: jest.fn() }] });

    expect(getLineProps().map(line => line.tappable)).toEqual([false, true]);
  });

  test.each([
    ['android', 'pixels', [16, 12]],
    ['ios', 'metres', [224, 168]],
  ])('has dashes on %s in %s', (platform, _, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderMap({ polylines: [{ ...LINE, isDashed: true }] });

    expect(getLineProps()[0].lineDashPattern).toEqual(expected);
  });
});

describe('marker', () => {
  test('stops tracking its content once drawn', () => {
    renderMap({ markers: [PIN] });

    advanceTime(500);

    expect(getMarkerProps().tracksViewChanges).toBe(false);
  });

  test.each([
    ['content key', { markers: [{ ...PIN, contentKey: 'selected' }] }],
    ['colour scheme', { isDark: true }],
  ])('is drawn again when its %s changes', (_, changes) => {
    const { updateMap } = renderMap({ markers: [PIN] });
    advanceTime(500);

    updateMap(changes);

    expect(getMarkerProps().tracksViewChanges).toBe(true);
  });

  test('reports a press', () => {
    const onPress = jest.fn();
    renderMap({ markers: [{ ...PIN, onPress }] });

    fireEvent.press(screen.getByText('Tunnel'));

    expect(onPress).toHaveBeenCalledWith();
  });

  test('passes a press to the map when it has no handler', () => {
    const onPress = jest.fn();
    renderMap({ markers: [PIN], onPress });

    fireEvent.press(screen.getByText('Tunnel'));

    expect(onPress).toHaveBeenCalledWith(CENTER);
  });
});

describe('moving marker', () => {
  function moveMarker(options) {
    const position = makeMutable(null);
    const { onRender } = renderMap({ movingMarker: { ...PIN, position, ...options } });
    advanceTime(500);
    onRender.mockClear();
    position.set(CENTER);
    advanceTime(50);
    return { onRender };
  }

  test('goes to its position', () => {
    moveMarker();

    expect(getMarkerProps().jestAnimatedProps.value).toEqual({
      coordinate: CENTER_LAT_LNG,
      opacity: 1,
    });
  });

  test('moves without a React render', () => {
    expect(moveMarker({ followZoom: 15 }).onRender).not.toHaveBeenCalled();
  });

  test('takes the camera along when it is followed', () => {
    moveMarker({ followZoom: 15 });

    expect(dispatchCommand).toHaveBeenLastCalledWith(expect.anything(), 'setCamera', [
      '{"center":{"latitude":42.5,"longitude":1.5},"zoom":15}',
    ]);
  });

  test('leaves the camera alone when it is not followed', () => {
    moveMarker();

    expect(dispatchCommand).not.toHaveBeenCalled();
  });
});
