import { buildUser } from '../../jest/builders';
import { calculateAnnualSavingPercent, countTrialDaysLeft } from './subscription';

test.each([
  ['2027-05-01T09:55:00Z', 14],
  ['2027-05-01T10:00:00Z', 14],
  ['2027-05-02T10:00:00Z', 13],
  ['2027-05-14T09:59:59Z', 2],
  ['2027-05-15T09:59:59Z', 1],
  ['2027-05-15T10:05:00Z', 1],
])('at %s, a trial that started on 1 May at 10:00 has %i days left', (now, expected) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(countTrialDaysLeft(buildUser())).toBe(expected);
});

test.each([
  [29.99, 3.99, 37],
  [30, 5, 50],
  [70, 5, 0],
])('%d a year against %d a month saves %i%%', (annualPrice, monthlyPrice, expected) => {
  const actual = calculateAnnualSavingPercent([
    { plan: 'annual', price: annualPrice, currency: 'EUR' },
    { plan: 'monthly', price: monthlyPrice, currency: 'EUR' },
  ]);

  expect(actual).toBe(expected);
});
