import { useTranslation } from 'react-i18next';

import { ConnectionError, getErrorMessage } from '../../lib/errors';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = error instanceof ConnectionError && !error.isTimeout;
  const content = {
    icon: isOffline ? 'cloud-off-outline' : 'alert-outline',
    title: t(isOffline ? 'offline.title' : 'errors.title'),
    message: isOffline ? t('offline.message') : getErrorMessage(error),
    testID: isOffline ? 'offline-state' : 'error-state',
  } as const;
  const action = {
    label: t('actions.retry'),
    isLoading: isRetrying,
    onPress: () => onRetry(),
    testID: 'retry-button',
  };
  return isCompact ? (
    <Banner {...content} tone={isOffline ? 'neutral' : 'warning'} action={action} />
  ) : (
    <EmptyState {...content} action={{ ...action, icon: 'refresh', variant: 'secondary' }} />
  );
}
