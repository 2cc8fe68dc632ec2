import dayjs from 'dayjs';

import type { Route } from '../../lib/api.gen';

const MAX_FRESH_AGE_HOURS = 24;

export type AnalysisPrompt = 'pending' | 'failed' | 'old' | 'paceChanged';

/** Returns why the rider is invited to analyse the route, or null when there is no reason. */
export function selectAnalysisPrompt(
  { status, analysis }: Pick<Route, 'status' | 'analysis'>,
  now: Date,
): AnalysisPrompt | null {
  if (status === 'pending' || status === 'failed') {
    return status;
  }
  if (status === 'analysing' || !analysis) {
    return null;
  }
  if (dayjs(now).diff(analysis.createdAt, 'hour') >= MAX_FRESH_AGE_HOURS) {
    return 'old';
  }
  return analysis.isPaceOutdated ? 'paceChanged' : null;
}
