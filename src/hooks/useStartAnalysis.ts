import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { requestAnalysis } from '../lib/analysisJobs';
import type { AnalysisRequest, Route } from '../lib/api.gen';
import { createIdempotencyKey } from '../lib/idempotency';
import { invalidateAnalysedRoute } from '../lib/invalidation';
import { countRemainingAnalyses } from '../utils/quota';
import { usePremiumAction } from './usePremium';
import { useUser } from './useUser';

type AnalysisTarget = Pick<Route, 'id'> & Partial<Pick<Route, 'lastAnalysedAt' | 'plannedStartAt'>>;

interface AnalysisStart {
  route: AnalysisTarget;
  request: AnalysisRequest;
}

/**
 * `startAnalysis` leads to Analysis Progress. A free rider confirms first, so the caller renders
 * `<AnalysisConfirmSheet {...confirmation} />`. With no quota left it leads to Paywall, and the
 * analysis starts if the rider comes back subscribed.
 */
export function useStartAnalysis() {
  const navigation = useNavigation();
  const user = useUser();
  const runPremiumAction = usePremiumAction();
  const { mutate, isPending } = useAnalysisRequest();
  const [unconfirmedStart, setUnconfirmedStart] = useState<AnalysisStart | null>(null);

  function sendRequest(start: AnalysisStart) {
    mutate(start, {
      onSuccess({ routeId }) {
        if (navigation.isFocused()) {
          navigation.navigate('AnalysisProgress', { routeId, request: start.request });
        }
      },
      onSettled: () => setUnconfirmedStart(null),
    });
  }

  function startAnalysis(route: AnalysisTarget, request: AnalysisRequest = {}) {
    if (user.entitlement === 'free' && countRemainingAnalyses(user) > 0) {
      setUnconfirmedStart({ route, request });
    } else {
      runPremiumAction('analyses', () => sendRequest({ route, request }));
    }
  }

  return {
    startAnalysis,
    isStarting: isPending,
    confirmation: {
      isOpen: unconfirmedStart !== null,
      isLoading: isPending,
      plannedStartAt: unconfirmedStart?.route.plannedStartAt,
      onConfirm: () => unconfirmedStart && sendRequest(unconfirmedStart),
      onClose: () => setUnconfirmedStart(null),
    },
  };
}

/** An identical request reuses its key until one succeeds, so a lost reply costs no quota. */
function useAnalysisRequest() {
  const queryClient = useQueryClient();
  const [keyByFingerprint] = useState(() => new Map<string, string>());
  return useMutation({
    async mutationFn({ route, request }: AnalysisStart) {
      const fingerprint = JSON.stringify([route.id, route.lastAnalysedAt, request]);
      const idempotencyKey = keyByFingerprint.get(fingerprint) ?? createIdempotencyKey();
      keyByFingerprint.set(fingerprint, idempotencyKey);
      const progress = await requestAnalysis(route.id, idempotencyKey, request);
      keyByFingerprint.clear();
      return progress;
    },
    onSuccess({ routeId }) {
      void invalidateAnalysedRoute(queryClient, routeId);
    },
  });
}
