import type { Extent, Hazard, Route } from '../lib/api.gen';

export type Stretch = Pick<Extent, 'startDistanceM' | 'endDistanceM'>;

export interface ColoredStretch extends Stretch {
  color: string;
}

/** A piece of the track that is drawn in one style. */
export interface StyledStretch extends Stretch {
  /** Null where no coloured stretch applies. */
  color: string | null;
  isUnchecked: boolean;
}

export function containsDistance(stretch: Stretch, distanceM: number): boolean {
  return stretch.startDistanceM <= distanceM && distanceM <= stretch.endDistanceM;
}

/** Joins each run of consecutive stretches that touch and for which `isSameKind` holds. */
export function mergeStretches<Item extends Stretch>(
  stretches: readonly Item[],
  isSameKind: (previous: Item, next: Item) => boolean = () => true,
): Item[] {
  const merged: Item[] = [];
  for (const stretch of stretches) {
    const previous = merged.at(-1);
    if (
      previous &&
      previous.endDistanceM >= stretch.startDistanceM &&
      isSameKind(previous, stretch)
    ) {
      previous.endDistanceM = stretch.endDistanceM;
    } else {
      merged.push({ ...stretch });
    }
  }
  return merged;
}

/** A route without an analysis is unchecked from start to finish. */
export function listUncheckedStretches(analysis: Route['analysis']): Stretch[] {
  return analysis?.segments.length
    ? mergeStretches(analysis.segments.filter(segment => segment.osmWayId === null))
    : [{ startDistanceM: 0, endDistanceM: Infinity }];
}

/** The most severe first. Among equals the shortest leads, so a long hazard hides none inside it. */
export function sortBySeverity(hazards: readonly Hazard[]): Hazard[] {
  return [...hazards].sort(
    (first, second) => second.severity - first.severity || first.lengthM - second.lengthM,
  );
}

export function listHazardStretches(
  hazards: readonly Hazard[],
  colorByType: Record<Hazard['type'], string>,
): ColoredStretch[] {
  return sortBySeverity(hazards).map(({ startDistanceM, endDistanceM, type }) => ({
    startDistanceM,
    endDistanceM,
    color: colorByType[type],
  }));
}

/** Cuts a track wherever its style changes. Where coloured stretches overlap, the first wins. */
export function partitionByStyle(
  lengthM: number,
  coloredStretches: readonly ColoredStretch[],
  uncheckedStretches: readonly Stretch[],
): StyledStretch[] {
  const innerCutsM = [...coloredStretches, ...uncheckedStretches]
    .flatMap(stretch => [stretch.startDistanceM, stretch.endDistanceM])
    .filter(distanceM => distanceM > 0 && distanceM < lengthM);
  const startsM = [0, ...new Set(innerCutsM)].sort((first, second) => first - second);

  const pieces = startsM.map((startDistanceM, index) => {
    const endDistanceM = startsM[index + 1] ?? lengthM;
    const middleM = (startDistanceM + endDistanceM) / 2;
    const coversPiece = (stretch: Stretch) => containsDistance(stretch, middleM);
    return {
      startDistanceM,
      endDistanceM,
      color: coloredStretches.find(coversPiece)?.color ?? null,
      isUnchecked: uncheckedStretches.some(coversPiece),
    };
  });
  return mergeStretches(
    pieces,
    (previous, next) => previous.color === next.color && previous.isUnchecked === next.isUnchecked,
  );
}
