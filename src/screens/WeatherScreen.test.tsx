import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { NOW } from '../../jest/builders';
import { advanceTime, getCurrentRoute, renderComponent } from '../../jest/render';
import { buildAnalysis, buildHazard, buildRoute } from '../../jest/routeBuilders';
import {
  buildRouteWeather,
  buildStartDay,
  buildUncheckedWeather,
  buildWeatherSample,
} from '../../jest/weatherBuilders';
import { START_NOW } from '../utils/startTimes';
import { WeatherScreen } from './WeatherScreen';

const ROUTE_ID = buildRoute().id;
const ROUTE_PATH = `/routes/${ROUTE_ID}`;
const SATURDAY_START_AT = '2027-05-08T06:00:00.000Z';

function replyWithPreview({ params: { startAt } }) {
  const weather = buildRouteWeather({ startAt: startAt === START_NOW ? NOW : startAt });
  return [200, { weather, hazards: [], notices: [] }];
}

function stubPreview(preview) {
  apiStub
    .onGet(`${ROUTE_PATH}/weather`)
    .reply(200, { weather: buildRouteWeather(), hazards: [], notices: [], ...preview });
}

function stubPendingPreview() {
  apiStub.onGet(`${ROUTE_PATH}/weather`).reply(() => new Promise(() => {}));
}

function stubDays(days) {
  apiStub
    .onGet(`${ROUTE_PATH}/weather/starts`, { params: { timeZone: 'Europe/Andorra' } })
    .reply(200, { days });
}

async function renderWeather({ route = {}, weather = buildRouteWeather(), startAt, user } = {}) {
  apiStub
    .onGet(ROUTE_PATH)
    .reply(200, buildRoute({ analysis: buildAnalysis({ weather }), ...route }));
  const result = await renderComponent(
    <WeatherScreen route={{ params: { routeId: ROUTE_ID, startAt } }} />,
    { user },
  );
  await advanceTime();
  await advanceTime();
  return result;
}

function renderAsFreeRider(weatherOverrides = {}) {
  const weather = buildRouteWeather({ details: undefined, ...weatherOverrides });
  return renderWeather({ weather, user: { entitlement: 'free' } });
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Each step is a twentieth of the route: 500 m. */
async function advanceCursor(stepCount) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  await advanceTime();
}

beforeEach(() => {
  apiStub.onGet(`${ROUTE_PATH}/weather`).reply(replyWithPreview);
  apiStub.onPost(`${ROUTE_PATH}/analyse`).reply(() => new Promise(() => {}));
  stubDays(['2027-05-06', '2027-05-07', '2027-05-08'].map(date => buildStartDay(date)));
});

describe('choosing a start', () => {
  test.each([
    ['now', {}, 'Today, 12:00 – 12:30'],
    ['the planned start', { route: { plannedStartAt: SATURDAY_START_AT } }, 'Sat 08:00 – 08:30'],
    ['the start of its parameters', { startAt: '2027-05-07T15:00:00Z' }, 'Fri 17:00 – 17:30'],
  ])('opens on %s', async (_name, options, expected) => {
    await renderWeather(options);

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('offers all 24 hours of a day', async () => {
    await renderWeather({ startAt: SATURDAY_START_AT });

    expect(screen.getAllByTestId(/^start-hour-/)).toHaveLength(24);
  });

  test.each([
    ['button', '15 minutes later', 'Sat 08:15 – 08:45'],
    ['radio', '07:00, good', 'Sat 07:00 – 07:30'],
    ['radio', /Friday/, 'Fri 08:00 – 08:30'],
    ['button', /The least wind in daylight/, 'Sat 10:00 – 10:30'],
  ])('the %s %s shows its forecast without waiting for a reply', async (role, name, expected) => {
    await renderWeather({ startAt: SATURDAY_START_AT });
    stubPendingPreview();

    await pressControl(role, name);

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('keeps the previous forecast muted, under its own times, while another loads', async () => {
    await renderWeather({ startAt: SATURDAY_START_AT });
    stubPendingPreview();

    await pressControl('radio', '20:00, good');

    expect(
      screen.getByText('Sat 08:00 – 08:30', { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  test('replaces the previous forecast with Retry when another fails to load', async () => {
    await renderWeather({ startAt: SATURDAY_START_AT });
    apiStub.onGet(`${ROUTE_PATH}/weather`).reply(500, { code: 'internal', message: 'Try again.' });

    await pressControl('radio', '20:00, good');

    expect(screen.queryByTestId('forecast-report', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByTestId('retry-button')).toBeVisible();
  });

  test('analyses only the start that the rider confirms', async () => {
    await renderWeather();
    await pressControl('radio', /Saturday/);
    await pressControl('button', '15 minutes earlier');

    await pressControl('button', 'Use this start');

    expect(getRequestBodies('post', `${ROUTE_PATH}/analyse`)).toEqual([
      { startAt: '2027-05-08T07:45:00.000Z' },
    ]);
  });

  test('cannot confirm a start when the starts failed to load', async () => {
    apiStub
      .onGet(`${ROUTE_PATH}/weather/starts`, { params: { timeZone: 'Europe/Andorra' } })
      .reply(500);

    await renderWeather();

    expect(screen.getByRole('button', { name: 'Use this start' })).toBeDisabled();
  });

  test('clears the planned start by analysing a past one', async () => {
    await renderWeather({ route: { plannedStartAt: SATURDAY_START_AT } });

    await pressControl('button', 'Clear');

    expect(getRequestBodies('post', `${ROUTE_PATH}/analyse`)).toEqual([
      { startAt: '1970-01-01T00:00:00.000Z' },
    ]);
  });

  test('says that the best start still has hazards', async () => {
    const best = { startAt: SATURDAY_START_AT, reason: 'fewest_hazards', hazardCount: 2 };
    stubDays([buildStartDay('2027-05-08', { best })]);

    await renderWeather({ startAt: SATURDAY_START_AT });

    expect(screen.getByText('Still has 2 weather hazards')).toBeVisible();
  });
});

describe('the forecast', () => {
  test('gives every value of a section', async () => {
    await renderWeather();

    expect(screen.getAllByTestId('timeline-row')[1]).toHaveAccessibleName(
      '12:15, Summit, km 5.0, 1,300 m, Partly cloudy, 7 °C, feels like 4 °C, rain 0 mm an hour, ' +
        '5% chance, headwind 14 km/h, from the N, gusts of 25 km/h',
    );
  });

  test.each(['Headwind 70%', 'Daylight from 06:42 to 21:01', 'Sample weather'])(
    'shows "%s"',
    async expected => {
      await renderWeather();

      expect(screen.getByText(expected)).toBeVisible();
    },
  );

  test('switches the chart to the wind', async () => {
    await renderWeather();

    await pressControl('radio', 'Wind');

    expect(screen.getByLabelText('Wind up to 14 km/h')).toBeVisible();
  });

  test("lists the selected start's hazards, not the analysis's", async () => {
    stubPreview({ hazards: [buildHazard({ type: 'weather', cause: 'wind' })] });

    await renderWeather();

    const actual = screen.getAllByTestId(/^hazard-row-/).map(row => row.props.testID);
    expect(actual).toEqual(['hazard-row-weather']);
  });

  test('shows no value and no reassurance when it is unavailable', async () => {
    stubPreview({ weather: buildUncheckedWeather() });

    await renderWeather();

    expect(screen.getByText('Weather unavailable')).toBeVisible();
    expect(screen.getByTestId('forecast-report')).not.toHaveTextContent(/°|mm|No weather hazards/);
  });

  test('marks a section without a forecast', async () => {
    const samples = [
      buildWeatherSample(),
      buildWeatherSample({ distanceM: 10_000, values: undefined }),
    ];
    stubPreview({ weather: buildRouteWeather({ status: 'partial' }, { samples }) });

    await renderWeather();

    expect(screen.getAllByTestId('timeline-row')[1]).toHaveAccessibleName(
      '12:00, km 10.0, 1,000 m, Weather unavailable',
    );
  });

  test("is the analysis's, with its age, when offline", async () => {
    const weather = buildRouteWeather({ startAt: SATURDAY_START_AT });
    const { services } = await renderWeather({ weather });
    jest.setSystemTime(new Date('2027-05-06T13:00:00Z'));

    await act(async () => services.networkStatus.setOnline(false));

    expect(screen.getByText('Sat 08:00 – 08:30')).toBeVisible();
    expect(screen.getByTestId('offline-banner')).toHaveTextContent(/read 3 hours ago/);
  });
});

describe('the readout', () => {
  test('gives the weekday of a pass time after midnight', async () => {
    await renderWeather({ startAt: '2027-05-07T21:50:00Z' });

    await advanceCursor(10);

    expect(screen.getByTestId('weather-readout')).toHaveTextContent(/^Sat 00:05 · km 5.0/);
  });

  test('names the whole stretch that has no forecast', async () => {
    const samples = [
      buildWeatherSample(),
      buildWeatherSample({ distanceM: 2000, values: undefined }),
      buildWeatherSample({ distanceM: 10_000, values: undefined }),
    ];
    stubPreview({ weather: buildRouteWeather({ status: 'partial' }, { samples }) });
    await renderWeather();

    await advanceCursor(13);

    expect(screen.getByTestId('weather-readout')).toHaveTextContent(
      /^km 1.0 – km 10.0.*No forecast for this stretch$/,
    );
  });
});

describe('a free rider', () => {
  test('gets the start forecast without a premium request', async () => {
    await renderAsFreeRider();

    expect(screen.getByText('15 °C and dry at the start')).toBeVisible();
    expect(apiStub.history.get.filter(({ url }) => url.includes('/weather'))).toEqual([]);
  });

  test('reaches Paywall from what premium adds', async () => {
    await renderAsFreeRider();

    await pressControl('button', /The whole ride with Premium/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'weather' } });
  });

  test('is offered a new analysis when the analysed start has passed', async () => {
    await renderAsFreeRider({ startAt: '2027-05-01T06:00:00Z' });

    expect(screen.getByRole('button', { name: 'Analyse for a start now' })).toBeEnabled();
  });
});
