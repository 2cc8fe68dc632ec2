import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services';

/** Returns a function that opens `url` in the system browser. A failure shows a toast. */
export function useOpenBrowser() {
  const { systemApps } = useServices();
  return useMutation({ mutationFn: (url: string) => systemApps.openBrowser(url) }).mutate;
}
