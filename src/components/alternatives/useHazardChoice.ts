import { useState } from 'react';

import { sortBySeverity } from '../../geometry/stretches';
import type { Hazard } from '../../lib/api.gen';

/**
 * The hazard to avoid, by default the most severe. It is followed across re-analyses, and is
 * undefined once an analysis no longer has it.
 */
export function useHazardChoice(hazards: readonly Hazard[], initialHazardId: string | undefined) {
  const [chosenHazard, chooseHazard] = useState(hazards.find(({ id }) => id === initialHazardId));
  const hazard = chosenHazard
    ? findMatchingHazard(hazards, chosenHazard)
    : sortBySeverity(hazards)[0];
  return { hazard, chooseHazard };
}

/** Each analysis gives its hazards new ids, so the same hazard is one of its type that overlaps it. */
function findMatchingHazard(hazards: readonly Hazard[], previous: Hazard): Hazard | undefined {
  const measureShift = (hazard: Hazard) =>
    Math.abs(hazard.startDistanceM - previous.startDistanceM);
  const overlapping = hazards.filter(
    ({ type, startDistanceM, endDistanceM }) =>
      type === previous.type &&
      startDistanceM <= previous.endDistanceM &&
      endDistanceM >= previous.startDistanceM,
  );
  return (
    overlapping.find(({ id }) => id === previous.id) ??
    overlapping.sort((first, second) => measureShift(first) - measureShift(second))[0]
  );
}
