import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useIsScreenActive } from './useIsScreenActive';

const SAMPLE_INTERVAL_MS = 125;

/** Reads a cursor a few times a second, so text follows it without a render per frame. */
export function useSampledCursor(cursorM: SharedValue<number | null>, initialM: number): number {
  const [sampledM, setSampledM] = useState(initialM);
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (isScreenActive) {
      const timer = setInterval(() => setSampledM(cursorM.get() ?? initialM), SAMPLE_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [cursorM, initialM, isScreenActive]);

  return sampledM;
}
