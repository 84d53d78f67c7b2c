import type { BrushDrill } from "@halfmoon/content";
import { calculateDistance, type Point } from "../geometry/point.ts";
import { type Comparison, isRowDrill, type Projection, type SegmentMatch } from "./comparison.ts";
import { calculateRowPosition } from "./pairing.ts";
import { calculateCentroid } from "./polyline.ts";
import {
  calculateMean,
  calculateMedian,
  calculateRootMeanSquare,
  fitFactor,
  subtractMean,
} from "./statistics.ts";

/** A segment is fully covered by paint within `full` nail units, and not at all beyond `none`. */
const COVER_DISTANCES = { full: 2, none: 7 };
/** About 24 nail units: a deviation that turns around within this length is wobble. */
const WOBBLE_WINDOW_SEGMENT_COUNT = 8;

/** Lengths are in nail units, and 0 is perfect. */
export interface Measurements {
  /** RMS distance from the paint to the ideal. */
  deviation: number;
  /** The painted fraction of the ideal, from 0 to 1. */
  coverage: number;
  wobble: number;
  /** `undefined` unless the drill is symmetric. */
  asymmetry: number | undefined;
  /** `undefined` unless at least three stripes or dots of a row are painted. */
  spacingError: number | undefined;
}

/** Every painted path counts equally, so that one dragged dot does not outweigh the others. */
function measureDeviation({ pathSamples }: Comparison): number {
  return calculateRootMeanSquare(
    pathSamples
      .filter((samples) => samples.length > 0)
      .map((samples) => calculateRootMeanSquare(samples.map(({ distance }) => distance))),
  );
}

function calculateCoveredFraction(match: SegmentMatch | undefined, tolerance: number): number {
  if (!match) return 0;
  if (match.segment.halfLength === 0) return 1;
  const { full, none } = COVER_DISTANCES;
  return Math.min(1, Math.max(0, (none - match.coverDistance / tolerance) / (none - full)));
}

/** Returns the RMS distance of `samples` from their own straight trend. */
function calculateTrendResidual(samples: readonly Projection[]): number {
  const offsets = subtractMean(samples.map(({ across }) => across));
  const origin = samples[0]?.segment;
  const positions = subtractMean(
    samples.map(
      ({ point }) => point.x * (origin?.tangent.x ?? 0) + point.y * (origin?.tangent.y ?? 0),
    ),
  );
  const slope = fitFactor(offsets, positions);
  return calculateRootMeanSquare(
    offsets.map((offset, index) => offset - slope * (positions[index] as number)),
  );
}

/** The median over short windows ignores corners, where any offset changes abruptly. */
function measureLineWobble({ segments, strokeSamples }: Comparison): number {
  const samples = strokeSamples.flat();
  const residuals: number[] = [];
  for (let start = 0; start < segments.length; start += WOBBLE_WINDOW_SEGMENT_COUNT / 2) {
    const windowSegments = new Set(
      segments
        .slice(start, start + WOBBLE_WINDOW_SEGMENT_COUNT)
        .filter(({ pathIndex }) => pathIndex === segments[start]?.pathIndex),
    );
    const windowSamples = samples.filter(({ segment }) => windowSegments.has(segment));
    if (windowSamples.length > 2) residuals.push(calculateTrendResidual(windowSamples));
  }
  return calculateMedian(residuals);
}

/** Returns how far the dots were dragged, as the RMS radius of the paint around each one. */
function measureDotSmear({ pathSamples }: Comparison): number {
  return calculateRootMeanSquare(
    pathSamples
      .filter((samples) => samples.length > 0)
      .map((samples) => {
        const centroid = calculateCentroid(samples.map(({ point }) => point));
        return calculateRootMeanSquare(
          samples.map(({ point }) => calculateDistance(point, centroid)),
        );
      }),
  );
}

/** Segment `index` mirrors segment `-1 - index`, and both have their normal on the same side. */
function measureAsymmetry({ matches }: Comparison): number {
  return calculateRootMeanSquare(
    matches.map(
      (match, index) => ((match?.across ?? 0) - (matches.at(-1 - index)?.across ?? 0)) / 2,
    ),
  );
}

/** Returns the standard deviation of the gaps between neighboring stripes or dots. */
function measureSpacingError({ idealPaths, pathSamples }: Comparison): number | undefined {
  const positions = pathSamples.map((samples) =>
    samples.length > 0
      ? calculateRowPosition(
          samples.map(({ point }) => point),
          idealPaths,
        )
      : Number.NaN,
  );
  const gaps = positions
    .slice(1)
    .map((position, index) => position - (positions[index] as number))
    .filter(Number.isFinite);
  if (gaps.length < 2) return undefined;
  const [first, second] = idealPaths.map(calculateCentroid) as [Point, Point];
  return calculateRootMeanSquare(subtractMean(gaps)) * calculateDistance(first, second);
}

export function measureComparison(
  drill: BrushDrill,
  comparison: Comparison,
  tolerance: number,
): Measurements {
  const isSymmetric = drill.kind === "arch" || drill.kind === "mirroredMotif";
  return {
    deviation: measureDeviation(comparison),
    coverage: calculateMean(
      comparison.matches.map((match) => calculateCoveredFraction(match, tolerance)),
    ),
    wobble: drill.kind === "dots" ? measureDotSmear(comparison) : measureLineWobble(comparison),
    asymmetry: isSymmetric ? measureAsymmetry(comparison) : undefined,
    spacingError: isRowDrill(drill) ? measureSpacingError(comparison) : undefined,
  };
}
