import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub } from '../../jest/apiStub';
import { buildPage } from '../../jest/builders';
import { buildPublicRoute } from '../../jest/communityBuilders';
import { createFakeServices } from '../../jest/fakeServices';
import { pressTestId } from '../../jest/interactions';
import { advanceTime, renderComponent } from '../../jest/render';
import { getMapProps } from '../../jest/routeScreens';
import { setUnits } from '../stores/settings';
import { DiscoverScreen } from './DiscoverScreen';

const ARCALIS = buildPublicRoute({ id: 'public-1', name: 'Arcalís', score: 2 });
const RABASSA = buildPublicRoute({ id: 'public-2', name: 'La Rabassa', score: 4, startLat: 42.46 });

async function renderDiscover(options) {
  const result = await renderComponent(<DiscoverScreen />, options);
  await advanceTime();
  await advanceTime();
  return result;
}

const getLastSearch = () => apiStub.history.get.findLast(({ url }) => url === '/discover').params;

beforeEach(() => {
  apiStub.onGet('/discover').reply(200, buildPage([ARCALIS, RABASSA]));
});

describe('position', () => {
  test('starts where there are routes when nothing else is known', async () => {
    await renderDiscover();

    expect(getMapProps().camera.bounds).toEqual({
      west: 1.515,
      south: 42.536,
      east: 1.6,
      north: 42.567,
    });
  });

  test('searches around the rider when the location is permitted', async () => {
    const services = createFakeServices();
    services.geolocation.isGranted = true;
    services.geolocation.setFix({ lat: 41.98, lon: 2.82, accuracyM: 10 });

    await renderDiscover({ services });

    expect(getLastSearch().near).toBe('2.82,41.98');
  });

  test('returns to the last map position after a restart', async () => {
    const { services } = await renderDiscover();
    const viewport = { center: { lat: 41.98, lon: 2.82 }, zoom: 9 };
    fireEvent(screen.getByTestId('discover-map'), 'cameraSettle', viewport, { isGesture: true });
    await advanceTime();

    await screen.unmountAsync();
    await renderDiscover({ services });

    expect(getMapProps().camera).toEqual({ center: { lat: 41.98, lon: 2.82 }, zoom: 9 });
  });
});

describe('map', () => {
  test('selects the nearest route', async () => {
    await renderDiscover();

    expect(screen.getByTestId('selected-route-card')).toHaveTextContent(/Arcalís/);
  });

  test('selects the route of a pressed marker', async () => {
    await renderDiscover();

    fireEvent.press(screen.getByLabelText('La Rabassa, Low risk'));

    expect(screen.getByTestId('selected-route-card')).toHaveTextContent(/La Rabassa/);
  });

  test('shows the lowest score on an unselected group', async () => {
    apiStub.onGet('/discover').reply(200, buildPage([{ ...RABASSA, startLat: 42.556 }, ARCALIS]));
    await renderDiscover();

    fireEvent(screen.getByTestId('discover-map'), 'press');

    expect(screen.getByLabelText('Arcalís, High risk and 1 more route')).toBeOnTheScreen();
  });

  test('goes through the routes that share a start', async () => {
    apiStub.onGet('/discover').reply(200, buildPage([ARCALIS, { ...RABASSA, startLat: 42.556 }]));
    await renderDiscover();

    await pressTestId('route-marker-group');

    expect(screen.getByTestId('selected-route-card')).toHaveTextContent(/La Rabassa/);
  });

  test('adds the next page on request', async () => {
    apiStub
      .onGet('/discover')
      .reply(({ params }) => [
        200,
        params.cursor ? buildPage([RABASSA]) : { items: [ARCALIS], nextCursor: 'next' },
      ]);
    await renderDiscover();

    fireEvent.press(screen.getByRole('button', { name: 'Show more routes' }));
    await advanceTime();

    expect(screen.getAllByTestId('route-marker')).toHaveLength(2);
  });
});

describe('filters', () => {
  test.each([
    [['filter-distance', 'minimum-20000', 'maximum-60000'], { distance: '20000,60000' }],
    [['filter-gain', 'minimum-1000'], { gain: '1000' }],
    [['filter-bikeType', 'option-gravel'], { bikeType: 'gravel' }],
    [['filter-minScore', 'option-4'], { minScore: 4 }],
    [['filter-authors', 'option-followed'], { followedOnly: true }],
  ])('pressing %j searches with %j', async (testIds, expected) => {
    await renderDiscover();

    await pressTestId(...testIds);

    expect(getLastSearch()).toMatchObject(expected);
  });

  test('offers round imperial distances', async () => {
    await renderDiscover();
    await act(async () => setUnits('imperial'));
    await pressTestId('filter-distance');

    fireEvent.press(screen.getByLabelText('At most: 25 mi'));
    await pressTestId('sheet-confirm');

    expect(screen.getByLabelText('Distance: Up to 25 mi')).toBeOnTheScreen();
  });

  test('can be cleared when nothing matches', async () => {
    apiStub
      .onGet('/discover')
      .reply(({ params }) => [200, buildPage(params.minScore ? [] : [ARCALIS])]);
    await renderDiscover();

    await pressTestId('filter-minScore', 'option-5', 'clear-filters-button');

    expect(screen.getByTestId('selected-route-card')).toHaveTextContent(/Arcalís/);
  });

  test('never shows the routes of an earlier filter while the search is pending', async () => {
    await renderDiscover();
    apiStub.onGet('/discover').reply(() => new Promise(() => {}));

    await pressTestId('filter-minScore', 'option-5');

    expect(screen.queryAllByTestId('route-marker')).toEqual([]);
  });
});

test('lists the routes of the map', async () => {
  await renderDiscover();

  await pressTestId('view-mode-list');

  expect(screen.getAllByTestId('route-card')).toHaveLength(2);
});

test('moves from an empty area to the nearest routes', async () => {
  apiStub.onGet('/discover').reply(200, buildPage([]));
  await renderDiscover();
  apiStub.onGet('/discover').reply(200, buildPage([RABASSA]));

  await pressTestId('find-nearest-button');

  expect(await screen.findByTestId('selected-route-card')).toHaveTextContent(/La Rabassa/);
});

test('says that the rider is offline', async () => {
  const { services } = await renderDiscover();

  await act(async () => services.networkStatus.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
