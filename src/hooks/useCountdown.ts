import { useCallback, useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts down by the clock, because timers stop while the app is in the background. */
export function useCountdown(durationS: number) {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [remainingS, setRemainingS] = useState(durationS);
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => {
      const elapsedS = Math.round((Date.now() - startedAtMs) / SECOND_MS);
      setRemainingS(Math.max(durationS - elapsedS, 0));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning, startedAtMs, durationS]);

  const restartCountdown = useCallback(() => {
    setStartedAtMs(Date.now());
    setRemainingS(durationS);
  }, [durationS]);

  return { remainingS, restartCountdown };
}
