/** Returns the last index whose value is at most `value`, or 0 when there is none. */
export function findIndexAtOrBefore(sortedValues: ArrayLike<number>, value: number): number {
  'worklet';
  let low = 0;
  let high = sortedValues.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (sortedValues[middle]! <= value) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the two samples around `distanceM`, and how far it lies from the first to the second. */
export function findInterval(distancesM: ArrayLike<number>, distanceM: number) {
  'worklet';
  const fromIndex = findIndexAtOrBefore(distancesM, distanceM);
  const toIndex = Math.min(fromIndex + 1, distancesM.length - 1);
  const fromM = distancesM[fromIndex]!;
  const lengthM = distancesM[toIndex]! - fromM;
  const fraction = lengthM > 0 ? clampValue((distanceM - fromM) / lengthM, 0, 1) : 0;
  return { fromIndex, toIndex, fraction };
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  'worklet';
  return from + (to - from) * fraction;
}
