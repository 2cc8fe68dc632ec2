import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchExportFile, type ExportOptions } from '../lib/routeExport';
import { useServices, type SharedFile } from '../services';
import { showToast } from '../stores/toast';

/**
 * `exportRoute` downloads the file and opens the system sheet, unless the caller has unmounted by
 * then. Dismissing that sheet is no error, and does not call `onShared`.
 */
export function useRouteExport(routeId: string, onShared: () => void) {
  const { t } = useTranslation('export');
  const { share } = useServices();
  // A file can take several megabytes, so neither mutation stays in the cache.
  const download = useMutation({
    mutationFn: (options: ExportOptions) => fetchExportFile(routeId, options),
    gcTime: 0,
  });
  const sharing = useMutation({
    mutationFn: (file: SharedFile) => share.shareFile(file),
    gcTime: 0,
    onSuccess(isShared) {
      if (isShared) {
        showToast({ message: t('shared') });
        onShared();
      }
    },
  });
  return {
    exportRoute: (options: ExportOptions) =>
      download.mutate(options, { onSuccess: file => sharing.mutate(file) }),
    isExporting: download.isPending || sharing.isPending,
  };
}
