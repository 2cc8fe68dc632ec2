import { buildStartDay } from '../../jest/weatherBuilders';
import {
  findHourIndex,
  getStartDate,
  hasOnlyPoorStarts,
  listUpcomingDays,
  moveStartToDay,
  normalizeStart,
  START_NOW,
  stepStart,
} from './startTimes';

// The tests' zone, Europe/Andorra, has Madrid's offsets. Clocks go forward on 28 March 2027.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-26T11:07:00Z') }));

test.each([
  ['2027-03-27', '2027-03-27T07:00:00.000Z'],
  ['2027-03-28', '2027-03-28T06:00:00.000Z'],
])('08:00 in Madrid on %s is %s', (date, expected) => {
  expect(moveStartToDay('2027-03-30T06:00:00.000Z', buildStartDay(date))).toBe(expected);
});

test('moves a time that the clock change skips to the next hour', () => {
  const actual = moveStartToDay('2027-03-27T01:30:00.000Z', buildStartDay('2027-03-28'));

  expect(actual).toBe('2027-03-28T01:30:00.000Z');
});

test("moves from now to another day's suggested start", () => {
  expect(moveStartToDay(START_NOW, buildStartDay('2027-03-27'))).toBe('2027-03-27T09:00:00.000Z');
});

test('moves a time that has passed today to now', () => {
  expect(moveStartToDay('2027-03-27T07:00:00.000Z', buildStartDay('2027-03-26'))).toBe(START_NOW);
});

test.each([
  [null, START_NOW],
  ['2027-03-26T11:00:00Z', START_NOW],
  ['2027-03-27T08:00:00+01:00', '2027-03-27T07:00:00.000Z'],
  ['2027-05-01T00:00:00Z', '2027-04-02T11:00:00.000Z'],
])('normalizes %s to %s', (time, expected) => {
  expect(normalizeStart(time)).toBe(expected);
});

test.each([
  [START_NOW, 1, '2027-03-26T11:15:00.000Z'],
  [START_NOW, -1, START_NOW],
  ['2027-03-26T11:15:00.000Z', -1, START_NOW],
  ['2027-03-27T07:10:00.000Z', -1, '2027-03-27T07:00:00.000Z'],
  ['2027-04-02T11:00:00.000Z', 1, '2027-04-02T11:00:00.000Z'],
])('steps from %s by %d to %s', (startAt, direction, expected) => {
  expect(stepStart(startAt, direction)).toBe(expected);
});

test('reaches the 672 quarter hours of the window by steps that can each be undone', () => {
  const starts = [START_NOW];
  while (stepStart(starts.at(-1), 1) !== starts.at(-1)) {
    starts.push(stepStart(starts.at(-1), 1));
  }

  expect(starts.slice(1)).toHaveLength(672);
  expect(starts.slice(1).map(startAt => stepStart(startAt, -1))).toEqual(starts.slice(0, -1));
});

test("dates a start in the phone's zone", () => {
  expect(getStartDate('2027-03-26T23:30:00.000Z')).toBe('2027-03-27');
});

test('finds 08:45 in the eighth hour of a 23-hour day', () => {
  expect(findHourIndex(buildStartDay('2027-03-28'), '2027-03-28T06:45:00.000Z')).toBe(7);
});

test('drops the hours and the suggestion that have passed', () => {
  const [today] = listUpcomingDays([buildStartDay('2027-03-26')]);

  expect([today.starts[0].startAt, today.best]).toEqual(['2027-03-26T12:00:00.000Z', undefined]);
});

test('lists today when the reply begins tomorrow', () => {
  const actual = listUpcomingDays([buildStartDay('2027-03-27')]).map(({ date }) => date);

  expect(actual).toEqual(['2027-03-26', '2027-03-27']);
});

test.each([
  [['poor', 'poor', 'unavailable'], true],
  [['poor', 'fair'], false],
  [['unavailable'], false],
])('hasOnlyPoorStarts of the daylight ratings %j is %s', (ratings, expected) => {
  const starts = ratings.map(rating => ({ rating, isDaylight: true }));

  expect(hasOnlyPoorStarts({ starts })).toBe(expected);
});
