import type { BikeType } from '../lib/api.gen';

/** The limits that `PATCH /me` accepts. */
const SPEED_RANGES_KMH: Record<BikeType, { min: number; max: number }> = {
  road: { min: 10, max: 50 },
  gravel: { min: 5, max: 40 },
};

/** The lowest and highest whole speeds that can be saved, in a unit of `unitSizeKmh`. */
export function calculateSpeedRange(bikeType: BikeType, unitSizeKmh: number) {
  const { min, max } = SPEED_RANGES_KMH[bikeType];
  return { min: Math.ceil(min / unitSizeKmh), max: Math.floor(max / unitSizeKmh) };
}
