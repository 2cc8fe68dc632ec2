import { useTranslation } from 'react-i18next';

import { ConnectionError } from '../../lib/errors';
import { useCacheSyncState } from '../../offline/useCacheSync';
import { IconText } from '../common';

/** Tells the rider, before leaving coverage, whether the routes will open without it. */
export function CacheStatus() {
  const { t } = useTranslation('library');
  const { data: result, error, fetchStatus } = useCacheSyncState();
  if (fetchStatus === 'paused' || error instanceof ConnectionError) {
    return null;
  }
  if (error && fetchStatus === 'idle') {
    return (
      <IconText icon="alert-circle-outline" color="warning" testID="cache-failed">
        {t('cache.failed')}
      </IconText>
    );
  }
  if (fetchStatus === 'fetching' || !result || result.hasRunningAnalysis) {
    return (
      <IconText icon="progress-download" testID="cache-saving">
        {t('cache.saving')}
      </IconText>
    );
  }
  return result.cachedRouteCount < result.routeCount ? (
    <IconText icon="download-circle-outline" testID="cache-partial">
      {t('cache.partial', { cachedCount: result.cachedRouteCount, totalCount: result.routeCount })}
    </IconText>
  ) : (
    <IconText icon="check-circle-outline" iconColor="link" testID="cache-complete">
      {t('cache.complete')}
    </IconText>
  );
}
