import dayjs from 'dayjs';

import type { User } from '../lib/api.gen';
import type { Product } from '../services';

const HOURS_PER_DAY = 24;
const MONTH_COUNT_BY_PLAN = { monthly: 1, annual: 12 } as const;

/** A started day counts. The result is at least 1, because only the server ends a trial. */
export function countTrialDaysLeft({ trialStartedAt, trialEndsAt }: User): number {
  // A phone clock that is behind must not lengthen the trial.
  const now = dayjs().isBefore(trialStartedAt) ? trialStartedAt : dayjs();
  return Math.max(Math.ceil(dayjs(trialEndsAt).diff(now, 'hour', true) / HOURS_PER_DAY), 1);
}

export function calculateMonthlyPrice({ plan, price }: Product): number {
  return price / MONTH_COUNT_BY_PLAN[plan];
}

/** Against paying monthly, rounded down. It is 0 without both plans or without a saving. */
export function calculateAnnualSavingPercent(products: Product[]): number {
  const annual = products.find(({ plan }) => plan === 'annual');
  const monthly = products.find(({ plan }) => plan === 'monthly');
  if (!annual || !monthly) {
    return 0;
  }
  return Math.max(Math.floor(100 - (100 * calculateMonthlyPrice(annual)) / monthly.price), 0);
}

/** The subscription or grant that makes `user` premium. */
export function getActiveSubscription(user: User): User['subscription'] {
  return user.entitlement === 'premium' ? user.subscription : undefined;
}

/** True when the rider pays through a store, which is then the only place to cancel. */
export function hasStoreSubscription(user: User): boolean {
  const subscription = getActiveSubscription(user);
  return subscription !== undefined && subscription.plan !== 'granted';
}
