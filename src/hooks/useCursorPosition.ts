import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { getCoordinateAt, type Track } from '../geometry/track';

/** Derives a map position from a distance along `track`, on the UI thread. */
export function useCursorPosition(track: Track, cursorM: SharedValue<number | null>) {
  return useDerivedValue(() => {
    const distanceM = cursorM.get();
    return distanceM === null ? null : getCoordinateAt(track, distanceM);
  });
}
