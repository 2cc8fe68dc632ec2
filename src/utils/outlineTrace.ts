import type { OutlinePoint } from './outline';

export interface TraceVertex {
  x: number;
  y: number;
  /** Length of the outline up to this vertex. A gap between segments adds none. */
  offset: number;
  startsSegment: boolean;
}

export function measureOutline(segments: readonly OutlinePoint[][]): TraceVertex[] {
  let offset = 0;
  return segments.flatMap(segment =>
    segment.map(([x, y], index) => {
      const [previousX, previousY] = segment[index - 1] ?? [x, y];
      offset += Math.hypot(x - previousX, y - previousY);
      return { x, y, offset, startsSegment: index === 0 };
    }),
  );
}

/** Returns the SVG path data of the first `fraction` of an outline, and the point where it ends. */
export function traceOutline(vertices: readonly TraceVertex[], fraction: number) {
  'worklet';
  // An animation's first frame can be timestamped before its start, giving a negative fraction.
  const endOffset = (vertices[vertices.length - 1]?.offset ?? 0) * Math.max(fraction, 0);
  const trace = { path: '', x: 0, y: 0 };
  let previousOffset = 0;
  for (const { x, y, offset, startsSegment } of vertices) {
    const ratio = offset > endOffset ? (endOffset - previousOffset) / (offset - previousOffset) : 1;
    trace.x += (x - trace.x) * ratio;
    trace.y += (y - trace.y) * ratio;
    trace.path += `${startsSegment ? 'M' : 'L'}${trace.x.toFixed(1)},${trace.y.toFixed(1)}`;
    if (ratio < 1) {
      break;
    }
    previousOffset = offset;
  }
  return trace;
}
