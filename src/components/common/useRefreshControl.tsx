import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { probeServer } from '../../lib/connectivity';
import { useTheme } from '../../styles';

/** Returns a scroll view's `refreshControl`. Offline, pulling down probes the server instead. */
export function useRefreshControl(onRefresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await (isOnline ? onRefresh() : probeServer());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.raisedSurface}
    />
  );
}
