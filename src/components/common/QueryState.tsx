import type { UseQueryResult } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import type { ReactNode } from 'react';

import { useServerProbe } from '../../hooks/useIsOnline';
import { ConnectionError, hasErrorStatus } from '../../lib/errors';
import { ErrorState } from './ErrorState';
import { PremiumLock } from './PremiumLock';
import { SkeletonGroup } from './Skeleton';

const OFFLINE_ERROR = new ConnectionError({ isTimeout: false });

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & {
    data: Data | undefined;
    refetch(): unknown;
  };
  /** Shapes in the form of the content. */
  skeleton: ReactNode;
  /** Shows an error as a banner, for a query that fills only a section of its screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even when stale, or else its loading, offline, locked or error state. */
export function QueryState<Data>({ query, skeleton, isCompact, children }: QueryStateProps<Data>) {
  const probe = useServerProbe();
  if (query.data !== undefined) {
    return children(query.data);
  }
  const error = query.error ?? (query.isPaused ? OFFLINE_ERROR : null);
  if (!error) {
    return <SkeletonGroup>{skeleton}</SkeletonGroup>;
  }
  if (hasErrorStatus(error, HttpStatusCode.PaymentRequired)) {
    return <PremiumLock layout="screen" description={error.message} />;
  }

  function retryQuery() {
    // While offline the query stays paused, so only a probe can resume it.
    if (error instanceof ConnectionError) {
      probe.mutate();
    }
    query.refetch();
  }

  return (
    <ErrorState
      error={error}
      onRetry={retryQuery}
      isRetrying={probe.isPending}
      isCompact={isCompact}
    />
  );
}
