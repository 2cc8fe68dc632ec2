import { useTranslation } from 'react-i18next';

import { ConnectionError, getErrorMessage } from '../../lib/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = error instanceof ConnectionError && !error.isTimeout;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      title={t(isOffline ? 'offline.title' : 'errors.title')}
      message={isOffline ? t('offline.message') : getErrorMessage(error)}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        variant: 'secondary',
        isLoading: isRetrying,
        onPress: () => onRetry(),
        testID: 'retry-button',
      }}
      testID={isOffline ? 'offline-state' : 'error-state'}
    />
  );
}
