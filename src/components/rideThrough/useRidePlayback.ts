import { useCallback, useEffect, useState } from 'react';
import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsScreenActive } from '../../hooks/useIsScreenActive';

export const SPEED_FACTORS = [1, 4, 16] as const;

export type SpeedFactor = (typeof SPEED_FACTORS)[number];

/** At ×1 a kilometre takes 20 s; at ×16 a 40 km ride takes 50 s. */
const BASE_SPEED_M_PER_MS = 0.05;
/** The profile's distances are rounded, so it may end just before the track does. */
const FINISH_TOLERANCE_M = 5;

export type RidePlayback = ReturnType<typeof useRidePlayback>;

/** Advances a cursor along a track of `lengthM`, on the UI thread and only while on screen. */
export function useRidePlayback(lengthM: number) {
  const cursorM = useSharedValue<number | null>(0);
  const isMotionReduced = useReducedMotion();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<'playing' | 'paused' | 'finished'>(
    isMotionReduced ? 'paused' : 'playing',
  );
  const [speedFactor, setSpeedFactor] = useState<SpeedFactor>(1);
  const [isScrubbing, setIsScrubbing] = useState(false);

  const advanceCursor = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const stepM = (timeSincePreviousFrame ?? 0) * BASE_SPEED_M_PER_MS * speedFactor;
      const distanceM = Math.min((cursorM.get() ?? 0) + stepM, lengthM);
      cursorM.set(distanceM);
      if (distanceM === lengthM) {
        scheduleOnRN(setStatus, 'finished');
      }
    },
    [cursorM, lengthM, speedFactor],
  );
  const frameCallback = useFrameCallback(advanceCursor, false);
  const isAdvancing = status === 'playing' && isScreenActive && !isScrubbing;
  useEffect(() => frameCallback.setActive(isAdvancing), [frameCallback, isAdvancing]);

  return {
    cursorM,
    status,
    speedFactor,
    setSpeedFactor,
    togglePlayback() {
      if (status === 'finished') {
        cursorM.set(0);
      }
      setStatus(status === 'playing' ? 'paused' : 'playing');
    },
    startScrub: () => setIsScrubbing(true),
    /** Moves the cursor and ends a scrub. */
    seekTo(distanceM: number) {
      cursorM.set(distanceM);
      setIsScrubbing(false);
      if (distanceM >= lengthM - FINISH_TOLERANCE_M) {
        setStatus('finished');
      } else {
        setStatus(current => (current === 'finished' ? 'paused' : current));
      }
    },
  };
}
