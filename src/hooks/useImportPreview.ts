import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../lib/api.gen';
import { ConnectionError, getErrorMessage, hasErrorCode } from '../lib/errors';
import { fetchFilePreview } from '../lib/imports';
import { queryKeys } from '../lib/queryKeys';
import { fetchStravaPreview, isStravaAccessError } from '../lib/strava';
import { useServices, type LocalFile } from '../services';
import { parseGpxName } from '../utils/gpxName';
import { findSizeFault, type ImportCandidate } from '../utils/importCandidate';
import { useStravaLinkInvalidation } from './useStrava';

/** xmldom blocks the JavaScript thread for over a second per megabyte on Hermes. */
const MAX_LOCAL_PARSE_BYTES = 256 * 1024;

export type PreviewState =
  | { status: 'loading' }
  | { status: 'ready'; preview: ImportPreview }
  /** The server has not seen the file. The name is absent when the phone could not read one. */
  | { status: 'offline'; provisionalName?: string }
  | { status: 'rejected'; message: string }
  | { status: 'failed'; message: string; onRetry?: () => void };

/** While `isSubmitting` nothing is fetched: the route would be reported as its own duplicate. */
export function useImportPreview(candidate: ImportCandidate, isSubmitting: boolean): PreviewState {
  const { t } = useTranslation(['import', 'common']);
  const { files } = useServices();
  const file = candidate.kind === 'file' ? candidate.file : null;
  const sizeFault = file && findSizeFault(file);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey:
      candidate.kind === 'file'
        ? queryKeys.imports.preview(candidate.file.path)
        : queryKeys.strava.preview(candidate.route.id),
    queryFn: ({ signal }) =>
      candidate.kind === 'file'
        ? fetchFilePreview(files, candidate.file, signal)
        : fetchStravaPreview(candidate.route.id, signal),
    enabled: !sizeFault && !isSubmitting,
    // `duplicate` changes with the library, but a refetch costs an upload or a Strava request.
    gcTime: 0,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
  useStravaLinkInvalidation(error);
  const isOffline = !data && (isPaused || error instanceof ConnectionError);
  const provisionalName = useLocalRouteName(isOffline ? file : null);

  if (sizeFault) {
    return { status: 'rejected', message: t(`file.${sizeFault}`) };
  }
  if (data) {
    return { status: 'ready', preview: data };
  }
  if (isOffline) {
    return file
      ? { status: 'offline', provisionalName }
      : { status: 'failed', message: t('common:offline.message') };
  }
  if (!error) {
    return { status: 'loading' };
  }
  if (hasErrorCode(error, 'file_not_recognised')) {
    return { status: 'rejected', message: error.detail ?? error.message };
  }
  const isPermanent = isStravaAccessError(error) || hasErrorCode(error, 'strava_route_not_found');
  return {
    status: 'failed',
    message: getErrorMessage(error),
    onRetry: isPermanent ? undefined : () => refetch(),
  };
}

function useLocalRouteName(file: LocalFile | null): string | undefined {
  const { files } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.imports.localName(file?.path),
    queryFn:
      file && file.sizeBytes <= MAX_LOCAL_PARSE_BYTES
        ? async () => parseGpxName(await files.readText(file.path))
        : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data ?? undefined;
}
