import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { probeServer } from '../lib/connectivity';
import { selectIsOnline, useConnectivityStore } from '../stores/connectivity';

/** False while the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}

/** Spread into a `ListRow` or `SheetAction` that needs the server, to disable it with the reason. */
export function useOfflineRowProps() {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : { disabled: true, description: t('offline.title') };
}

export function useServerProbe() {
  return useMutation({ mutationFn: probeServer });
}
