import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestAnalysis } from '../lib/analysisJobs';
import type { Route } from '../lib/api.gen';
import { ConnectionError, getErrorMessage, hasErrorCode } from '../lib/errors';
import { createIdempotencyKey } from '../lib/idempotency';
import { uploadRoute, type FileImport } from '../lib/imports';
import { invalidateAnalysedRoute, invalidateKeys } from '../lib/invalidation';
import { queryKeys } from '../lib/queryKeys';
import { importStravaRoute } from '../lib/strava';
import { useServices } from '../services';
import { setBikeType } from '../stores/settings';
import { showToast } from '../stores/toast';
import { removeWikilocLink } from '../stores/wikilocLinks';
import type { ImportCandidate } from '../utils/importCandidate';
import { useIsOnline } from './useIsOnline';
import { useAddPendingImport } from './usePendingImports';
import { usePaywall } from './usePremium';

type ImportChoices = Omit<FileImport, 'file' | 'idempotencyKey'>;

/**
 * Stores `candidate` as a route, requests its analysis and leaves Import. Every attempt shares one
 * idempotency key, so the caller must be keyed by the candidate.
 */
export function useImportSubmission(candidate: ImportCandidate) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openPaywall = usePaywall();
  const uploadOrQueueFile = useFileUpload();
  const [idempotencyKey] = useState(createIdempotencyKey);

  const creation = useMutation({
    mutationFn: (choices: ImportChoices) =>
      candidate.kind === 'file'
        ? uploadOrQueueFile({ ...choices, idempotencyKey, file: candidate.file })
        : importStravaRoute(candidate.route.id, { ...choices, idempotencyKey }),
    // Unlike the callbacks given to `mutate`, this one also runs when the rider has left.
    onSuccess(route, { bikeType }) {
      setBikeType(bikeType);
      if (route) {
        void invalidateKeys(queryClient, [queryKeys.routeLists]);
        analyseRoute(route.id);
      }
    },
  });
  const analysis = useMutation({
    mutationFn: (routeId: string) => requestAnalysis(routeId, idempotencyKey),
    meta: { handlesErrors: true },
    onSettled(_progress, _error, routeId) {
      void invalidateAnalysedRoute(queryClient, routeId);
    },
  });

  function openLibrary(message: string) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
    showToast({ message, tone: 'info' });
  }

  function analyseRoute(routeId: string) {
    const openProgress = () =>
      navigation.dispatch(StackActions.replace('AnalysisProgress', { routeId }));
    analysis.mutate(routeId, {
      onSuccess: openProgress,
      onError(error) {
        if (hasErrorCode(error, 'quota_exceeded')) {
          openPaywall('analyses', isPremium =>
            isPremium ? analyseRoute(routeId) : openLibrary(t('savedPending')),
          );
        } else {
          // The route exists, and Analysis Progress offers to analyse a pending one.
          showToast({ message: getErrorMessage(error), tone: 'error' });
          openProgress();
        }
      },
    });
  }

  function submitImport(choices: ImportChoices, wikilocTrailId?: string) {
    creation.mutate(choices, {
      onSuccess(route) {
        if (wikilocTrailId) {
          removeWikilocLink(wikilocTrailId);
        }
        if (!route) {
          openLibrary(t('offline.queued'));
        }
      },
    });
  }

  return { submitImport, isSubmitting: creation.isPending || creation.isSuccess };
}

/** The returned function resolves with null when the import went to the pending queue. */
function useFileUpload() {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const addPendingImport = useAddPendingImport();

  return async function uploadOrQueueFile(fileImport: FileImport): Promise<Route | null> {
    if (isOnline) {
      try {
        return await uploadRoute(files, fileImport);
      } catch (error) {
        if (!(error instanceof ConnectionError)) {
          throw error;
        }
      }
    }
    await addPendingImport(fileImport);
    return null;
  };
}
