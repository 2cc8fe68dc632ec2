import { MutationCache, QueryCache, QueryClient, type QueryState } from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import type { CrashReporter } from '../services';
import { showToast } from '../stores/toast';
import { ApiError, ConnectionError, getErrorMessage, hasErrorStatus } from './errors';
import { queryKeys } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The caller presents every failure itself: no toast, and no Paywall on a 402. */
      handlesErrors?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

interface QueryClientOptions {
  crashReporter: CrashReporter;
  onPaymentRequired: (error: ApiError) => void;
}

function isRepeatedTimeout({ error, errorUpdateCount }: QueryState): boolean {
  return error instanceof ConnectionError && error.isTimeout && errorUpdateCount > 1;
}

export function createQueryClient({ crashReporter, onPaymentRequired }: QueryClientOptions) {
  function recordError(error: Error) {
    if (hasErrorStatus(error, HttpStatusCode.PaymentRequired)) {
      // The stored entitlement or quota may be out of date.
      void queryClient.invalidateQueries({ queryKey: queryKeys.me });
    } else if (!(error instanceof ApiError || error instanceof ConnectionError)) {
      crashReporter.captureError(error);
    }
  }

  function presentMutationError(error: Error) {
    if (hasErrorStatus(error, HttpStatusCode.PaymentRequired)) {
      onPaymentRequired(error);
    } else if (!hasErrorStatus(error, HttpStatusCode.Unauthorized)) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: false,
        // A timeout counts as a lost connection, so a hanging endpoint would reload without end.
        refetchOnReconnect: ({ state }) => !isRepeatedTimeout(state),
      },
      // An offline mutation fails at once instead of running later, unannounced.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        recordError(error);
        // A refetch must not reopen a Paywall that the rider has closed.
        const isFirstFailure = query.state.errorUpdateCount === 1;
        if (
          hasErrorStatus(error, HttpStatusCode.PaymentRequired) &&
          isFirstFailure &&
          query.isActive()
        ) {
          onPaymentRequired(error);
        }
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        recordError(error);
        if (!mutation.meta?.handlesErrors) {
          presentMutationError(error);
        }
      },
    }),
  });
  return queryClient;
}
