import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrashReporter } from '../../services';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type ErrorBoundaryProps = PropsWithChildren<{ crashReporter: CrashReporter }>;

/** Reports a render error and offers to mount its children afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.crashReporter.captureError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen backKind="none" testID="crash-screen">
      <EmptyState
        icon="wrench-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: onRestart }}
      />
    </Screen>
  );
}
