import type { BrushDrill } from "@halfmoon/content";
import { calculateDistance, interpolatePoint, type Point } from "../geometry/point.ts";
import { getIdealPaths } from "./idealPaths.ts";
import { pairStrokesWithPaths } from "./pairing.ts";
import { calculateLength, type Polyline, resamplePolyline } from "./polyline.ts";

const SAMPLE_SPACING = 1;
/** Long paint is sampled more coarsely, which bounds the cost of the two nearest-point searches. */
const MAX_SAMPLE_COUNT = 450;
/** Paint beside a segment still covers it: distance across counts this much of distance along. */
const ACROSS_WEIGHT = 1 / 3;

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
  /** The distance, with its `across` part weighted by `ACROSS_WEIGHT`. */
  coverDistance: number;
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
    return [{ pathIndex, center, tangent: { x: 0, y: -1 }, halfLength: 0, pathFraction: 0.5 }];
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

/** The inner loop of scoring. It avoids calls and allocation, which are slow without a JIT. */
function calculateSquaredDistance(point: Point, segment: Segment, acrossWeight: number): number {
  const { center, tangent } = segment;
  const x = point.x - center.x;
  const y = point.y - center.y;
  const along = x * tangent.x + y * tangent.y;
  const across = (y * tangent.x - x * tangent.y) * acrossWeight;
  const beyondEnd = (along < 0 ? -along : along) - segment.halfLength;
  return across * across + (beyondEnd > 0 ? beyondEnd * beyondEnd : 0);
}

function projectPoint(point: Point, segment: Segment): Projection {
  const { center, tangent } = segment;
  const x = point.x - center.x;
  const y = point.y - center.y;
  return {
    point,
    segment,
    along: x * tangent.x + y * tangent.y,
    across: y * tangent.x - x * tangent.y,
    distance: Math.sqrt(calculateSquaredDistance(point, segment, 1)),
  };
}

function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let bestItem: Item | undefined;
  let bestCost = Number.POSITIVE_INFINITY;
  for (let index = 0; index < items.length; index++) {
    const cost = getCost(items[index] as Item);
    // The epsilon resolves ties by order, so that rounding noise cannot decide them.
    if (cost < bestCost - 1e-9) {
      bestItem = items[index];
      bestCost = cost;
    }
  }
  return bestItem;
}

function projectOntoNearest(point: Point, segments: readonly Segment[]): Projection {
  const nearest = findMinimum(segments, (segment) => calculateSquaredDistance(point, segment, 1));
  return projectPoint(point, nearest as Segment);
}

function matchSegment(segment: Segment, samples: readonly Projection[]): SegmentMatch | undefined {
  const weight = segment.halfLength === 0 ? 1 : ACROSS_WEIGHT;
  const sample = findMinimum(samples, ({ point }) =>
    calculateSquaredDistance(point, segment, weight),
  );
  if (!sample) return undefined;
  return {
    ...projectPoint(sample.point, segment),
    coverDistance: Math.sqrt(calculateSquaredDistance(sample.point, segment, weight)),
    sampleDistance: sample.distance,
  };
}

/** Relates the paint to the ideal in both directions: paint to segment, and segment to paint. */
export function compareWithIdeal(drill: BrushDrill, strokes: readonly Polyline[]): Comparison {
  const idealPaths = getIdealPaths(drill);
  const pathSegments = idealPaths.map(splitIntoSegments);
  const segments = pathSegments.flat();

  const paintLength = strokes.reduce((sum, stroke) => sum + calculateLength(stroke), 0);
  const spacing = Math.max(SAMPLE_SPACING, paintLength / MAX_SAMPLE_COUNT);
  const resampledStrokes = strokes.map((stroke) => resamplePolyline(stroke, spacing));

  const isRow = isRowDrill(drill);
  const candidatesByStroke = isRow
    ? pairStrokesWithPaths(resampledStrokes, idealPaths).map((index) => pathSegments[index])
    : [];
  const strokeSamples = resampledStrokes.map((stroke, index) =>
    stroke.map((point) => projectOntoNearest(point, candidatesByStroke[index] ?? segments)),
  );

  const samples = strokeSamples.flat();
  const pathSamples = idealPaths.map((_, pathIndex) =>
    samples.filter(({ segment }) => segment.pathIndex === pathIndex),
  );
  const matches = segments.map((segment) =>
    matchSegment(segment, isRow ? (pathSamples[segment.pathIndex] ?? []) : samples),
  );
  return { idealPaths, segments, paintLength, strokeSamples, pathSamples, matches };
}
