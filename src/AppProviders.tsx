import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary, ToastHost } from './components/common';
import { useAppStartup } from './hooks/useAppStartup';
import type { ApiError } from './lib/errors';
import { createQueryClient } from './lib/queryClient';
import { navigationRef } from './navigation/navigationRef';
import { OfflineProvider } from './offline/OfflineProvider';
import { ServicesProvider, useServices, type Services } from './services';
import { useSessionStore } from './stores/session';
import { createStyles } from './styles';
import { ThemeProvider } from './styles/ThemeProvider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const isReady = useAppStartup(services);
  const userId = useSessionStore(state => state.user?.id ?? null);
  return (
    <ServicesProvider services={services}>
      <ThemeProvider>
        <RootView>
          <services.SafeAreaProvider>
            <ErrorBoundary crashReporter={services.crashReporter}>
              {isReady && (
                <AccountScope key={userId} userId={userId}>
                  {children}
                </AccountScope>
              )}
            </ErrorBoundary>
            <ToastHost />
          </services.SafeAreaProvider>
        </RootView>
      </ThemeProvider>
    </ServicesProvider>
  );
}

function RootView({ children }: PropsWithChildren) {
  return <GestureHandlerRootView style={useStyles().root}>{children}</GestureHandlerRootView>;
}

/** Keyed by `userId`, so that no cached reply or screen state passes to another account. */
function AccountScope({ userId, children }: PropsWithChildren<{ userId: string | null }>) {
  const { crashReporter } = useServices();
  const [queryClient] = useState(() =>
    createQueryClient({ crashReporter, onPaymentRequired: openPaywall }),
  );

  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      {userId ? <OfflineProvider userId={userId}>{children}</OfflineProvider> : children}
    </QueryClientProvider>
  );
}

function openPaywall({ code }: ApiError) {
  navigationRef.navigate('Paywall', {
    feature: code === 'quota_exceeded' ? 'analyses' : undefined,
  });
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
