import type { ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '../../geometry/interpolation';
import type { Hazard } from '../../lib/api.gen';
import { sizes } from '../../styles';
import { getNextHazard } from '../hazards/hazardGroups';
import { convertXToDistance, findPinAt, type ChartPin, type Plot } from './chartLayout';

/** A drag scrubs once it is this far sideways, unless it has first gone this far up or down. */
const SCRUB_OFFSET_X = 6;
const SCROLL_OFFSET_Y = 10;
/** How many swipes of a screen reader cross the profile. */
const ACCESSIBILITY_STEP_COUNT = 20;

export interface ProfileInteraction {
  /** The cursor's distance along the track, or null to hide it. Taps and drags set it. */
  cursorM?: SharedValue<number | null>;
  selectedHazardId?: string;
  /** Called for a tap beside the pins and at the end of a drag. Needs `cursorM`. */
  onPositionSelect?: (distanceM: number) => void;
  onScrubStart?: () => void;
  /** Repeated taps on a grouped pin go through its hazards. */
  onHazardPress?: (hazard: Hazard) => void;
}

export function useProfileGesture(
  plot: Plot,
  pins: readonly ChartPin[],
  { cursorM, selectedHazardId, onPositionSelect, onScrubStart, onHazardPress }: ProfileInteraction,
) {
  function selectPosition(distanceM: number) {
    cursorM?.set(distanceM);
    onPositionSelect?.(distanceM);
  }

  function startScrub() {
    onScrubStart?.();
  }

  function handleTap(x: number, y: number) {
    const pin = findPinAt(pins, x, y, sizes.touchTarget / 2);
    if (pin && onHazardPress) {
      onHazardPress(getNextHazard(pin.hazards, selectedHazardId));
    } else {
      selectPosition(convertXToDistance(plot, x));
    }
  }

  const pan = Gesture.Pan()
    .withTestId('profile-pan')
    .enabled(cursorM !== undefined)
    .activeOffsetX([-SCRUB_OFFSET_X, SCRUB_OFFSET_X])
    .failOffsetY([-SCROLL_OFFSET_Y, SCROLL_OFFSET_Y])
    .onStart(() => scheduleOnRN(startScrub))
    .onUpdate(({ x }) => cursorM?.set(convertXToDistance(plot, x)))
    .onEnd(({ x }) => scheduleOnRN(selectPosition, convertXToDistance(plot, x)));

  const tap = Gesture.Tap()
    .withTestId('profile-tap')
    .enabled(cursorM !== undefined || onHazardPress !== undefined)
    .maxDistance(SCROLL_OFFSET_Y)
    .onStart(({ x, y }) => scheduleOnRN(handleTap, x, y));

  const accessibilityProps: ViewProps = cursorM
    ? {
        // iOS derives no trait from `role: 'slider'`, so VoiceOver could not adjust it.
        accessibilityRole: 'adjustable',
        accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
        onAccessibilityAction({ nativeEvent: { actionName } }) {
          const direction = actionName === 'increment' ? 1 : -1;
          const stepM = (direction * plot.lengthM) / ACCESSIBILITY_STEP_COUNT;
          selectPosition(clampValue((cursorM.get() ?? 0) + stepM, 0, plot.lengthM));
        },
      }
    : { role: 'img' };

  return { gesture: Gesture.Race(pan, tap), accessibilityProps };
}
