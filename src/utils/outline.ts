import { line } from 'd3-shape';

import type { Coordinate } from '../services';
import { calculateBounds, decodePolyline } from './polyline';

export type OutlinePoint = [x: number, y: number];

interface OutlineFrame {
  width: number;
  height: number;
  padding: number;
}

/** Keeps the scale finite for a track without extent on one axis. */
const MIN_SPAN_DEG = 1e-5;

const createSegmentPath = line().digits(1);

export function projectOutlines(
  outlines: readonly string[],
  frame: OutlineFrame,
): OutlinePoint[][] {
  const segments = outlines.map(decodePolyline).filter(segment => segment.length > 0);
  return projectSegments(segments, frame);
}

/** Fits `segments` into the frame: centred, north up and undistorted. */
export function projectSegments(
  segments: readonly Coordinate[][],
  { width, height, padding }: OutlineFrame,
): OutlinePoint[][] {
  if (segments.length === 0) {
    return [];
  }
  const { west, south, east, north } = calculateBounds(segments.flat());
  const centerLat = (south + north) / 2;
  const centerLon = (west + east) / 2;
  const lonFactor = Math.cos((centerLat * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * padding) / Math.max((east - west) * lonFactor, MIN_SPAN_DEG),
    (height - 2 * padding) / Math.max(north - south, MIN_SPAN_DEG),
  );
  return segments.map(segment =>
    segment.map(({ lat, lon }) => [
      width / 2 + (lon - centerLon) * lonFactor * scale,
      height / 2 - (lat - centerLat) * scale,
    ]),
  );
}

/** Returns SVG path data with one subpath per segment, so that gaps stay undrawn. */
export function createOutlinePath(segments: readonly OutlinePoint[][]): string {
  return segments.map(segment => createSegmentPath(segment)).join('');
}
