import { calculateDistance, interpolatePoint, type Point } from "../geometry/point.ts";
import { calculateMean } from "../math/statistics.ts";

/** Points in nail units, joined by straight lines. A single point is a dot. */
export type Polyline = readonly Point[];

/** Returns the arc length from the first point to each point. */
function calculateArcLengths(polyline: Polyline): number[] {
  const arcLengths = [0];
  let arcLength = 0;
  for (let index = 1; index < polyline.length; index++) {
    arcLength += calculateDistance(polyline[index - 1] as Point, polyline[index] as Point);
    arcLengths.push(arcLength);
  }
  return arcLengths;
}

export function calculateLength(polyline: Polyline): number {
  return calculateArcLengths(polyline).pop() ?? 0;
}

export function calculateCentroid(points: readonly Point[]): Point {
  return {
    x: calculateMean(points.map(({ x }) => x)),
    y: calculateMean(points.map(({ y }) => y)),
  };
}

/**
 * Returns evenly spaced points, at most `spacing` apart, including both ends. The result depends
 * only on the curve, not on its direction or on how densely it was sampled.
 */
export function resamplePolyline(polyline: Polyline, spacing: number): Polyline {
  const arcLengths = calculateArcLengths(polyline);
  const length = arcLengths.at(-1) ?? 0;
  if (length === 0) return polyline.slice(0, 1);

  // The epsilon keeps rounding noise from adding an interval when `spacing` divides `length`.
  const intervalCount = Math.max(1, Math.ceil(length / spacing - 1e-6));
  let endIndex = 1;
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const arcLength = length * (index / intervalCount);
    while ((arcLengths[endIndex] as number) < arcLength) endIndex++;
    const startLength = arcLengths[endIndex - 1] as number;
    const edgeLength = (arcLengths[endIndex] as number) - startLength;
    return interpolatePoint(
      polyline[endIndex - 1] as Point,
      polyline[endIndex] as Point,
      edgeLength === 0 ? 0 : (arcLength - startLength) / edgeLength,
    );
  });
}
