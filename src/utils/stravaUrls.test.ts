import { isStravaCallback, parseStravaCallback } from './stravaUrls';

test('reads the grant from a callback', () => {
  expect(parseStravaCallback('voral://strava?code=c1&scope=read%2Cread_all&state=s1#_=_')).toEqual({
    outcome: 'granted',
    grant: { code: 'c1', state: 's1', scope: 'read,read_all' },
  });
});

test.each([
  ['voral://strava?error=access_denied&state=s1', 'denied'],
  ['voral://strava?error=server_error&state=s1', 'failed'],
  ['voral://strava?code=c1', 'failed'],
])('the outcome of %s is %s', (url, expected) => {
  expect(parseStravaCallback(url).outcome).toBe(expected);
});

test.each(['voral://stravax?code=c1', 'voral://other?code=c1', 'voral://strava?code=%E0%A4%A'])(
  '%s is not a callback',
  url => {
    expect(isStravaCallback(url)).toBe(false);
  },
);
