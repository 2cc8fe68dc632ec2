import dayjs from 'dayjs';

import type { User } from '../lib/api.gen';

/** Infinity without a limit. A `user` stored in an earlier month has the whole quota again. */
export function countRemainingAnalyses(user: User): number {
  if (user.entitlement !== 'free') {
    return Infinity;
  }
  const usedCount = dayjs().isBefore(user.quotaResetsAt) ? user.analysesThisMonth : 0;
  return Math.max(user.monthlyAnalysisLimit - usedCount, 0);
}
