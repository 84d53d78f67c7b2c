import type { BrushDrill } from "@halfmoon/content";
import { calculateDistance, type Point } from "../geometry/point.ts";
import { clampValue } from "../math/clampValue.ts";
import {
  calculateInterquartileMean,
  calculateMean,
  calculateRootMeanSquare,
  fitFactor,
  subtractMean,
} from "../math/statistics.ts";
import {
  ACROSS_WEIGHT,
  type Comparison,
  isRowDrill,
  type Projection,
  type Segment,
  type SegmentMatch,
} from "./comparison.ts";
import { calculateRowPosition } from "./pairing.ts";
import { calculateCentroid } from "./polyline.ts";

/** A segment is fully covered by paint within `full` nail units, and not at all beyond `none`. */
const COVER_DISTANCES = { full: 2, none: 7 };
/** Distance beyond `start` nail units counts at `slope`, so that one slip cannot erase a good line. */
const FAR_PAINT = { start: 12, slope: 0.35 };
const FREE_DISPLACEMENT = 8;
/** In segments. A deviation that turns around within a window, about 24 nail units, is wobble. */
const WOBBLE_WINDOW_RADIUS = 4;

/** Lengths are in nail units, and 0 is perfect. */
export interface Measurements {
  /** RMS distance from the paint to the ideal. */
  deviation: number;
  /** The painted fraction of the ideal, from 0 to 1. */
  coverage: number;
  wobble: number;
  /** How far a curved figure is moved as a whole, beyond `FREE_DISPLACEMENT`. */
  displacement: number;
  /** `undefined` unless the drill is symmetric. */
  asymmetry: number | undefined;
  /** `undefined` unless at least three stripes or dots of a row are painted. */
  spacingError: number | undefined;
}

function dampenDistance(distance: number): number {
  return Math.min(distance, FAR_PAINT.start + FAR_PAINT.slope * (distance - FAR_PAINT.start));
}

/** Every painted path counts equally, so that one dragged dot does not outweigh the others. */
function measureDeviation({ pathSamples }: Comparison): number {
  return calculateRootMeanSquare(
    pathSamples
      .filter((samples) => samples.length > 0)
      .map((samples) =>
        calculateRootMeanSquare(samples.map(({ distance }) => dampenDistance(distance))),
      ),
  );
}

function calculateCoveredFraction(match: SegmentMatch | undefined, tolerance: number): number {
  if (!match) return 0;
  const { along, across, segment } = match;
  if (segment.halfLength === 0) return 1;
  const beyondEnd = Math.max(0, Math.abs(along) - segment.halfLength);
  const distance = Math.hypot(beyondEnd, (ACROSS_WEIGHT * across) / tolerance);
  const { full, none } = COVER_DISTANCES;
  return clampValue((none - distance) / (none - full), 0, 1);
}

/** Returns the RMS distance of `samples` from their own straight trend in `direction`. */
function calculateTrendResidual(samples: readonly Projection[], direction: Point): number {
  const offsets = subtractMean(samples.map(({ across }) => across));
  const positions = subtractMean(
    samples.map(({ point }) => point.x * direction.x + point.y * direction.y),
  );
  const slope = fitFactor(offsets, positions);
  return calculateRootMeanSquare(
    offsets.map((offset, index) => offset - slope * (positions[index] as number)),
  );
}

/** Measures short, overlapping windows. Dropping the outliers ignores the jump at a corner. */
function measureLineWobble({ segments, pathSamples }: Comparison): number {
  const residuals: number[] = [];
  for (let index = 0; index < segments.length; index += WOBBLE_WINDOW_RADIUS) {
    const { pathIndex, tangent } = segments[index] as Segment;
    const windowSegments = new Set(
      segments.slice(Math.max(0, index - WOBBLE_WINDOW_RADIUS), index + WOBBLE_WINDOW_RADIUS),
    );
    const samples =
      pathSamples[pathIndex]?.filter(({ segment }) => windowSegments.has(segment)) ?? [];
    if (samples.length > 2) residuals.push(calculateTrendResidual(samples, tangent));
  }
  return calculateInterquartileMean(residuals);
}

/** Returns how far the dots were dragged, as the RMS radius of each stroke. */
function measureDotSmear({ strokeSamples }: Comparison): number {
  return calculateRootMeanSquare(
    strokeSamples.map((samples) => {
      const points = samples.map(({ point }) => point);
      const centroid = calculateCentroid(points);
      return calculateRootMeanSquare(points.map((point) => calculateDistance(point, centroid)));
    }),
  );
}

/**
 * Segment `index` mirrors segment `-1 - index`, and both have their normal on the same side. A pair
 * counts as far as both are covered.
 */
function measureAsymmetry({ matches }: Comparison, coveredFractions: number[]): number {
  return calculateRootMeanSquare(
    matches.map((match, index) => {
      const difference = (match?.across ?? 0) - (matches.at(-1 - index)?.across ?? 0);
      const weight = Math.min(coveredFractions[index] ?? 0, coveredFractions.at(-1 - index) ?? 0);
      return (weight * difference) / 2;
    }),
  );
}

/** Returns the error per stripe or dot that explains how much their gaps vary. */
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
  return (
    calculateRootMeanSquare(subtractMean(gaps)) * calculateDistance(first, second) * Math.SQRT1_2
  );
}

/** Returns how far both bounds of the paint have moved the same way along `axis`. */
function measureShift({ idealPaths, strokeSamples }: Comparison, axis: keyof Point): number {
  const idealValues = idealPaths.flat().map((point) => point[axis]);
  const paintValues = strokeSamples.flat().map(({ point }) => point[axis]);
  const lowerShift = Math.min(...paintValues) - Math.min(...idealValues);
  const upperShift = Math.max(...paintValues) - Math.max(...idealValues);
  return lowerShift * upperShift > 0 ? Math.min(Math.abs(lowerShift), Math.abs(upperShift)) : 0;
}

/** A figure that is moved far enough lands on other parts of itself, where `deviation` falls again. */
function measureDisplacement(comparison: Comparison): number {
  const distance = Math.hypot(measureShift(comparison, "x"), measureShift(comparison, "y"));
  return Math.max(0, distance - FREE_DISPLACEMENT);
}

export function measureComparison(
  drill: BrushDrill,
  comparison: Comparison,
  tolerance: number,
): Measurements {
  const isSymmetric = drill.kind === "arch" || drill.kind === "mirroredMotif";
  const canOverlapItself = ["wave", "motif", "mirroredMotif"].includes(drill.kind);
  const coveredFractions = comparison.matches.map((match) =>
    calculateCoveredFraction(match, tolerance),
  );
  return {
    deviation: measureDeviation(comparison),
    coverage: calculateMean(coveredFractions),
    wobble: drill.kind === "dots" ? measureDotSmear(comparison) : measureLineWobble(comparison),
    displacement: canOverlapItself ? measureDisplacement(comparison) : 0,
    asymmetry: isSymmetric ? measureAsymmetry(comparison, coveredFractions) : undefined,
    spacingError: isRowDrill(drill) ? measureSpacingError(comparison) : undefined,
  };
}
