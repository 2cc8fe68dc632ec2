import { NOW } from '../../jest/builders';
import { getFormatter } from './formatter';

const SIGNED = { isSigned: true };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
});

test.each([
  ['en', 'metric', 'formatDistance', [44_700], '44.7 km'],
  ['ca', 'metric', 'formatDistance', [44_700], '44,7 km'],
  ['en', 'metric', 'formatDistance', [805], '805 m'],
  ['en', 'metric', 'formatDistance', [999.6], '1.0 km'],
  ['en', 'metric', 'formatDistance', [-1900, SIGNED], '−1.9 km'],
  ['en', 'imperial', 'formatDistance', [44_700], '27.8 mi'],
  ['en', 'imperial', 'formatDistance', [200], '656 ft'],
  ['es', 'metric', 'formatPosition', [4200], 'km 4,2'],
  ['en', 'imperial', 'formatPosition', [4200], 'mile 2.6'],
  ['ca', 'imperial', 'formatPosition', [4200], 'milla 2,6'],
  ['en', 'metric', 'formatElevation', [1346], '1,346 m'],
  ['ca', 'metric', 'formatElevation', [1346], '1.346 m'],
  ['en', 'metric', 'formatElevation', [21, SIGNED], '+21 m'],
  ['en', 'imperial', 'formatSpeed', [80], '50 mph'],
  ['en', 'metric', 'formatTemperature', [-3], '−3 °C'],
  ['en', 'metric', 'formatTemperature', [-0.2], '0 °C'],
  ['en', 'imperial', 'formatTemperature', [35], '95 °F'],
  ['en', 'imperial', 'formatDegrees', [0], '32°'],
  ['en', 'metric', 'formatPrecipitation', [0], '0 mm'],
  ['es', 'metric', 'formatPrecipitation', [2.4], '2,4 mm'],
  ['en', 'imperial', 'formatPrecipitation', [2], '0.08 in'],
  ['en', 'metric', 'formatDuration', [7260], '2 h 01 min'],
  ['en', 'metric', 'formatDuration', [3590], '1 h 00 min'],
  ['en', 'metric', 'formatDuration', [-120, SIGNED], '−2 min'],
  ['en', 'metric', 'formatDuration', [-3900, SIGNED], '−1 h 05 min'],
  ['en', 'metric', 'formatPercent', [72], '72%'],
  ['es', 'metric', 'formatPercent', [72], '72 %'],
  ['en', 'metric', 'formatTime', ['2027-03-27T07:00:00Z'], '08:00'],
  ['en', 'metric', 'formatTime', ['2027-03-28T06:00:00Z'], '08:00'],
  ['en', 'metric', 'formatDate', ['2027-05-02'], '2 May'],
  ['en', 'metric', 'formatDate', ['2018-03-01T12:00:00Z'], '1 Mar 2018'],
  ['en', 'metric', 'formatDay', ['2027-05-05T22:30:00Z'], 'Today'],
  ['ca', 'metric', 'formatDay', ['2027-05-05T21:30:00Z'], 'Ahir'],
  ['es', 'metric', 'formatDayTime', ['2027-05-07T06:00:00Z'], 'Mañana, 08:00'],
  ['en', 'metric', 'formatWeekdayTime', ['2027-05-08T06:00:00Z'], 'Sat 08:00'],
  ['ca', 'metric', 'formatRelativeTime', ['2027-05-06T09:56:00Z'], 'fa 4 minuts'],
  ['en', 'metric', 'formatRelativeTime', ['2027-05-06T10:00:20Z'], 'just now'],
])('in %s with %s units, %s of %j is %s', (language, units, functionName, parameters, expected) => {
  const actual = getFormatter(language, units)[functionName](...parameters);

  expect(actual.replaceAll('\u00A0', ' ')).toBe(expected);
});
