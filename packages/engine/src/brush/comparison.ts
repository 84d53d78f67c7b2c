import type { BrushDrill } from "@halfmoon/content";
import { calculateDistance, interpolatePoint, type Point } from "../geometry/point.ts";
import { calculateSum } from "../math/statistics.ts";
import { getIdealPaths } from "./idealPaths.ts";
import { pairStrokesWithPaths } from "./pairing.ts";
import { calculateLength, type Polyline, resamplePolyline } from "./polyline.ts";

const SAMPLE_SPACING = 1;
/** Long paint is sampled more coarsely, which bounds the cost of the two nearest-point searches. */
const MAXIMUM_SAMPLE_COUNT = 360;
/** Paint beside a segment still covers it: distance across counts this much of distance along. */
export const ACROSS_WEIGHT = 1 / 3;
const FINGER_AXIS = { x: 0, y: -1 };

/** A short, straight part of an ideal path. A dot is one segment with a `halfLength` of 0. */
export interface Segment {
  pathIndex: number;
  center: Point;
  tangent: Point;
  halfLength: number;
  /** From 0 at the start of the path to 1 at its end. */
  pathFraction: number;
}

/** A point of paint, seen from one segment. */
export interface Projection {
  point: Point;
  segment: Segment;
  /** Signed distance from the segment's center, along its tangent. */
  along: number;
  /** Signed distance along the segment's normal, `(-tangent.y, tangent.x)`. */
  across: number;
  distance: number;
}

export interface SegmentMatch extends Projection {
  /** The distance from the same point to its own nearest segment. */
  sampleDistance: number;
}

export interface Comparison {
  idealPaths: Polyline[];
  segments: Segment[];
  paintLength: number;
  /** For each stroke, its evenly spaced points, each projected onto its nearest segment. */
  strokeSamples: Projection[][];
  /** The same samples, grouped by the path of that segment. */
  pathSamples: Projection[][];
  /** For each segment, the paint that covers it best; `undefined` on an unpainted stripe or dot. */
  matches: (SegmentMatch | undefined)[];
}

export function isRowDrill({ kind }: BrushDrill): boolean {
  return kind === "stripes" || kind === "dots";
}

function splitIntoSegments(path: Polyline, pathIndex: number): Segment[] {
  if (path.length === 1) {
    const center = path[0] as Point;
    return [{ pathIndex, center, tangent: FINGER_AXIS, halfLength: 0, pathFraction: 0.5 }];
  }
  return path.slice(1).map((end, index) => {
    const start = path[index] as Point;
    const length = calculateDistance(start, end);
    return {
      pathIndex,
      center: interpolatePoint(start, end, 0.5),
      tangent: { x: (end.x - start.x) / length, y: (end.y - start.y) / length },
      halfLength: length / 2,
      pathFraction: index / (path.length - 2),
    };
  });
}

function projectPoint(point: Point, segment: Segment): Projection {
  const { center, tangent, halfLength } = segment;
  const x = point.x - center.x;
  const y = point.y - center.y;
  const along = x * tangent.x + y * tangent.y;
  const across = y * tangent.x - x * tangent.y;
  const beyondEnd = Math.max(0, Math.abs(along) - halfLength);
  return { point, segment, along, across, distance: Math.hypot(across, beyondEnd) };
}

/**
 * Returns the index of the point nearest to `origin`, with distance across the unit vector `axis`
 * multiplied by `acrossWeight`. This is the inner loop of scoring, so it calls nothing.
 */
function findNearestIndex(
  points: Polyline,
  origin: Point,
  axis: Point,
  acrossWeight: number,
): number {
  const { x: originX, y: originY } = origin;
  const { x: axisX, y: axisY } = axis;
  let nearestIndex = 0;
  let threshold = Number.POSITIVE_INFINITY;
  for (let index = 0, count = points.length; index < count; index++) {
    const point = points[index] as Point;
    const x = point.x - originX;
    const y = point.y - originY;
    const along = x * axisX + y * axisY;
    if (along * along >= threshold) continue;
    const across = (y * axisX - x * axisY) * acrossWeight;
    const squaredDistance = along * along + across * across;
    if (squaredDistance >= threshold) continue;
    nearestIndex = index;
    // The epsilon resolves ties by order, so that rounding noise cannot decide them.
    threshold = squaredDistance - 1e-9;
  }
  return nearestIndex;
}

function projectStroke(stroke: Polyline, segments: readonly Segment[]): Projection[] {
  const centers = segments.map(({ center }) => center);
  return stroke.map((point) =>
    projectPoint(point, segments[findNearestIndex(centers, point, FINGER_AXIS, 1)] as Segment),
  );
}

function matchSegments(
  segments: readonly Segment[],
  samples: readonly Projection[],
): (SegmentMatch | undefined)[] {
  const points = samples.map(({ point }) => point);
  return segments.map((segment) => {
    const { center, tangent, halfLength } = segment;
    const acrossWeight = halfLength === 0 ? 1 : ACROSS_WEIGHT;
    const sample = samples[findNearestIndex(points, center, tangent, acrossWeight)];
    if (!sample) return undefined;
    return { ...projectPoint(sample.point, segment), sampleDistance: sample.distance };
  });
}

/** Relates the paint to the ideal in both directions: paint to segment, and segment to paint. */
export function compareWithIdeal(drill: BrushDrill, strokes: readonly Polyline[]): Comparison {
  const idealPaths = getIdealPaths(drill);
  const pathSegments = idealPaths.map(splitIntoSegments);
  const segments = pathSegments.flat();

  const paintLength = calculateSum(strokes.map(calculateLength));
  const spacing = Math.max(SAMPLE_SPACING, paintLength / MAXIMUM_SAMPLE_COUNT);
  const resampledStrokes = strokes.map((stroke) => resamplePolyline(stroke, spacing));

  const isRow = isRowDrill(drill);
  const candidatesByStroke = isRow
    ? pairStrokesWithPaths(resampledStrokes, idealPaths).map((index) => pathSegments[index])
    : [];
  const strokeSamples = resampledStrokes.map((stroke, index) =>
    projectStroke(stroke, candidatesByStroke[index] ?? segments),
  );

  const samples = strokeSamples.flat();
  const pathSamples = idealPaths.map((_, pathIndex) =>
    samples.filter(({ segment }) => segment.pathIndex === pathIndex),
  );
  const matches = pathSegments.flatMap((ownSegments, pathIndex) =>
    matchSegments(ownSegments, isRow ? (pathSamples[pathIndex] ?? []) : samples),
  );
  return { idealPaths, segments, paintLength, strokeSamples, pathSamples, matches };
}
