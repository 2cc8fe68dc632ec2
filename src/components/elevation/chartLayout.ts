import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { clampValue } from '../../geometry/interpolation';
import { calculateElevationRange, getElevationAt } from '../../geometry/profile';
import { traceProfile, type ProfilePoint } from '../../geometry/profileLines';
import {
  partitionByStyle,
  sortBySeverity,
  type ColoredStretch,
  type Stretch,
} from '../../geometry/stretches';
import type { Hazard, Profile } from '../../lib/api.gen';

export const CHART_PIN_SIZE = 22;
const PIN_CLEARANCE = 12;
const ELEVATION_AXIS_WIDTH = 38;
/** Keeps a pin at the start clear of the elevation labels. */
const MIN_PIN_INSET = 5;
/** Leaves room for a pin on the highest summit and at the finish. */
const PLOT_MARGIN_TOP = 28;
const PLOT_MARGIN_SIDE = 10;
/** A flat route must look flat. */
const MIN_ELEVATION_SPAN_M = 150;
const VALLEY_CLEARANCE_RATIO = 0.12;
/** The height of the bar that replaces the profile where it has no elevation. */
const FLAT_BAR_HEIGHT = 10;
const MIN_BAND_WIDTH = 2.5;

/** Plain numbers, so that worklets can use it. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  lengthM: number;
  /** The elevations at `bottom` and `top`; null when the route has none. */
  domain: { minM: number; maxM: number } | null;
}

export interface ChartPin {
  x: number;
  y: number;
  /** The most severe first. */
  hazards: Hazard[];
}

/** With `hasAxisMargin`, a profile without elevation also leaves room for axis labels. */
export function createPlot(
  profile: Profile,
  width: number,
  bottom: number,
  { hasAxisMargin = false } = {},
): Plot {
  const range = calculateElevationRange(profile);
  const spanM = range ? Math.max(range.maxM - range.minM, MIN_ELEVATION_SPAN_M) : 0;
  return {
    left: range || hasAxisMargin ? ELEVATION_AXIS_WIDTH : PLOT_MARGIN_SIDE,
    right: width - PLOT_MARGIN_SIDE,
    top: PLOT_MARGIN_TOP,
    bottom,
    lengthM: Math.max(profile.distancesM.at(-1) ?? 0, 1),
    domain: range && {
      minM: range.minM - spanM * VALLEY_CLEARANCE_RATIO,
      maxM: range.minM + spanM,
    },
  };
}

export function convertDistanceToX({ left, right, lengthM }: Plot, distanceM: number): number {
  'worklet';
  return left + ((right - left) * distanceM) / lengthM;
}

export function convertXToDistance({ left, right, lengthM }: Plot, x: number): number {
  'worklet';
  return clampValue((x - left) / (right - left), 0, 1) * lengthM;
}

export function convertElevationToY({ top, bottom, domain }: Plot, elevationM: number | null) {
  'worklet';
  if (!domain || elevationM === null) {
    return bottom - FLAT_BAR_HEIGHT;
  }
  const fraction = (elevationM - domain.minM) / (domain.maxM - domain.minM);
  return bottom - (bottom - top) * fraction;
}

/** Returns at most `maxCount` values in metres that are round in a unit of `unitSizeM`. */
export function listTicks(minM: number, maxM: number, unitSizeM: number, maxCount: number) {
  const ticks = scaleLinear([minM / unitSizeM, maxM / unitSizeM], [0, 1]).ticks(maxCount);
  const stride = Math.ceil(ticks.length / maxCount);
  return ticks.filter((_tick, index) => index % stride === 0).map(tick => tick * unitSizeM);
}

export function buildBands(
  plot: Plot,
  profile: Profile,
  hazardStretches: readonly ColoredStretch[],
  uncheckedStretches: readonly Stretch[],
) {
  const minLengthM = convertXToDistance(plot, plot.left + MIN_BAND_WIDTH);
  const visibleStretches = hazardStretches.map(stretch => ({
    ...stretch,
    endDistanceM: Math.max(stretch.endDistanceM, stretch.startDistanceM + minLengthM),
  }));
  const getX = (point: ProfilePoint) => convertDistanceToX(plot, point.distanceM);
  const getY = (point: ProfilePoint) => convertElevationToY(plot, point.elevationM);
  const hasElevation = (point: ProfilePoint) => point.elevationM !== null;
  // Beside an elevation axis, a line on the bar would read as a valley.
  const createLinePath = line(getX, getY).defined(point => !plot.domain || hasElevation(point));
  const createAreaPath = area(getX, plot.bottom, getY).defined(hasElevation);
  const createBarPath = area(getX, plot.bottom, getY).defined(point => !hasElevation(point));

  const stretches = partitionByStyle(plot.lengthM, visibleStretches, uncheckedStretches);
  return traceProfile(profile, stretches).map(band => ({
    ...band,
    linePath: createLinePath(band.points) ?? '',
    areaPath: (createAreaPath(band.points) ?? '') + (createBarPath(band.points) ?? ''),
  }));
}

/** Hazards whose pins would overlap share one, which sits on the selected or most severe of them. */
export function layOutPins(
  plot: Plot,
  profile: Profile,
  hazards: readonly Hazard[],
  selectedHazardId?: string,
): ChartPin[] {
  const locatePin = ({ startDistanceM }: Hazard) => ({
    x: Math.max(convertDistanceToX(plot, startDistanceM), plot.left + MIN_PIN_INSET),
    y: convertElevationToY(plot, getElevationAt(profile, startDistanceM)) - PIN_CLEARANCE,
  });
  const pins: ChartPin[] = [];
  for (const hazard of sortBySeverity(hazards)) {
    const { x, y } = locatePin(hazard);
    const overlappingPin = findPinAt(pins, x, y, CHART_PIN_SIZE);
    if (overlappingPin) {
      overlappingPin.hazards.push(hazard);
    } else {
      pins.push({ x, y, hazards: [hazard] });
    }
  }
  return pins.map(pin => {
    const selectedHazard = pin.hazards.find(({ id }) => id === selectedHazardId);
    return selectedHazard ? { ...pin, ...locatePin(selectedHazard) } : pin;
  });
}

/** Returns the nearest pin within `radius` of a touch. */
export function findPinAt(pins: readonly ChartPin[], x: number, y: number, radius: number) {
  const measureOffset = (pin: ChartPin) => Math.hypot(pin.x - x, pin.y - y);
  return pins
    .filter(pin => measureOffset(pin) <= radius)
    .sort((first, second) => measureOffset(first) - measureOffset(second))[0];
}
