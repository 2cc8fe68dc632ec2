import { create } from 'zustand';

interface Connectivity {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export const useConnectivityStore = create<Connectivity>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline({ hasNetwork, isServerReachable }: Connectivity): boolean {
  return hasNetwork && isServerReachable;
}
