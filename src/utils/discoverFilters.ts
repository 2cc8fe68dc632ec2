import type { BikeType } from '../lib/api.gen';
import type { DiscoverFilter } from '../lib/queryKeys';

/** A null end is open. */
export interface MetreRange {
  minM: number | null;
  maxM: number | null;
}

export interface RouteFilters {
  distance: MetreRange;
  gain: MetreRange;
  bikeType: BikeType | null;
  minScore: number | null;
  authors: 'everyone' | 'followed';
}

export const OPEN_RANGE: MetreRange = { minM: null, maxM: null };

export const NO_FILTERS: RouteFilters = {
  distance: OPEN_RANGE,
  gain: OPEN_RANGE,
  bikeType: null,
  minScore: null,
  authors: 'everyone',
};

/** Sets one end, and opens the other if the range would otherwise be empty. */
export function setRangeEnd(
  range: MetreRange,
  end: keyof MetreRange,
  valueM: number | null,
): MetreRange {
  const { minM, maxM }: MetreRange = { ...range, [end]: valueM };
  const isEmpty = minM !== null && maxM !== null && minM >= maxM;
  return isEmpty ? { ...OPEN_RANGE, [end]: valueM } : { minM, maxM };
}

/** An unset filter is left out, because even an open range excludes unknown values. */
export function createFilterParams(filters: RouteFilters): Omit<DiscoverFilter, 'bbox' | 'near'> {
  return {
    distance: createRangeParam(filters.distance),
    gain: createRangeParam(filters.gain),
    bikeType: filters.bikeType ?? undefined,
    minScore: filters.minScore ?? undefined,
    followedOnly: filters.authors === 'followed' || undefined,
  };
}

export function hasActiveFilter(filters: RouteFilters): boolean {
  return Object.values(createFilterParams(filters)).some(param => param !== undefined);
}

function createRangeParam({ minM, maxM }: MetreRange): number[] | undefined {
  if (maxM !== null) {
    return [minM ?? 0, maxM];
  }
  return minM === null ? undefined : [minM];
}
