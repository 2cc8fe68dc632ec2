import { findInterval } from '../../geometry/interpolation';
import { containsDistance, mergeStretches, type Stretch } from '../../geometry/stretches';
import type { WeatherSample, WindRelation, WindSection } from '../../lib/api.gen';

/** The first wins a tie. */
const WIND_RELATIONS = ['head', 'cross', 'tail'] as const satisfies WindRelation[];

export interface SampleSection extends Stretch {
  sample: WeatherSample;
}

/**
 * A sample stands for the section that reaches halfway to each neighbour. Consecutive samples
 * without a forecast share one section.
 */
export function listSampleSections(samples: readonly WeatherSample[]): SampleSection[] {
  const sections = samples.map((sample, index) => ({
    startDistanceM: (sample.distanceM + (samples[index - 1] ?? sample).distanceM) / 2,
    endDistanceM: (sample.distanceM + (samples[index + 1] ?? sample).distanceM) / 2,
    sample,
  }));
  return mergeStretches(
    sections,
    (previous, next) => !previous.sample.values && !next.sample.values,
  );
}

/** Returns the sample whose section contains `distanceM`, or undefined without samples. */
export function findSampleAt(
  samples: readonly WeatherSample[],
  distanceM: number,
): WeatherSample | undefined {
  const distancesM = samples.map(sample => sample.distanceM);
  const { fromIndex, toIndex, fraction } = findInterval(distancesM, distanceM);
  return samples[fraction < 0.5 ? fromIndex : toIndex];
}

/**
 * Reduces `samples` to `maxCount`: the start, the finish and the most significant of each of the
 * equal groups between them.
 */
export function selectKeySamples(
  samples: readonly WeatherSample[],
  hazards: readonly Stretch[],
  maxCount: number,
): readonly WeatherSample[] {
  if (samples.length <= maxCount) {
    return samples;
  }
  const innerSamples = samples.slice(1, -1);
  const groupCount = maxCount - 2;
  const getBoundary = (index: number) => Math.floor((index * innerSamples.length) / groupCount);
  const keySamples = Array.from({ length: groupCount }, (_value, index) => {
    const group = innerSamples.slice(getBoundary(index), getBoundary(index + 1));
    return (
      group.find(({ distanceM }) => hazards.some(hazard => containsDistance(hazard, distanceM))) ??
      group.find(({ values }) => !values) ??
      group.find(({ kind }) => kind === 'summit') ??
      group[Math.floor(group.length / 2)]!
    );
  });
  return [samples[0]!, ...keySamples, samples.at(-1)!];
}

/**
 * Returns the relation that prevails in each of `binCount` equal parts of `lengthM`, so that
 * hairpins stay legible on a phone. A part that mostly lacks a forecast is left out.
 */
export function coarsenWindSections(
  sections: readonly WindSection[],
  lengthM: number,
  binCount: number,
): WindSection[] {
  const bins = Array.from({ length: binCount }, (_value, index) => ({
    startDistanceM: (lengthM * index) / binCount,
    endDistanceM: (lengthM * (index + 1)) / binCount,
  }));
  const prevailing = bins.flatMap(bin => {
    const overlapsM = WIND_RELATIONS.map(relation =>
      sections
        .filter(section => section.relation === relation)
        .reduce((sumM, section) => sumM + measureOverlap(section, bin), 0),
    );
    const coveredM = overlapsM.reduce((sumM, overlapM) => sumM + overlapM);
    const relation = WIND_RELATIONS[overlapsM.indexOf(Math.max(...overlapsM))]!;
    return coveredM >= lengthM / binCount / 2 ? [{ ...bin, relation }] : [];
  });
  return mergeStretches(prevailing, (previous, next) => previous.relation === next.relation);
}

function measureOverlap(first: Stretch, second: Stretch): number {
  const startM = Math.max(first.startDistanceM, second.startDistanceM);
  return Math.max(Math.min(first.endDistanceM, second.endDistanceM) - startM, 0);
}
