import type { Point } from "../geometry/point.ts";
import { clampValue } from "../math/clampValue.ts";
import { sortByKeys } from "../sortByKeys.ts";
import { calculateCentroid, type Polyline } from "./polyline.ts";

/** Strokes closer than this fraction of the ideal gap are passes over the same stripe or dot. */
const SAME_MARK_DISTANCE = 0.4;

/** Returns where `points` lie along a row of stripes or dots: 0 at its first, 1 at its second. */
export function calculateRowPosition(points: Polyline, idealPaths: readonly Polyline[]): number {
  const [first, second] = idealPaths.slice(0, 2).map(calculateCentroid) as [Point, Point];
  const step = { x: second.x - first.x, y: second.y - first.y };
  const { x, y } = calculateCentroid(points);
  return ((x - first.x) * step.x + (y - first.y) * step.y) / (step.x ** 2 + step.y ** 2);
}

/**
 * Returns the index of the stripe or dot that each stroke stands for. A complete row is paired in
 * order, so that shifting it by one gap does not land it on its neighbors and raise the score.
 */
export function pairStrokesWithPaths(
  strokes: readonly Polyline[],
  idealPaths: readonly Polyline[],
): number[] {
  const positions = strokes.map((stroke) => calculateRowPosition(stroke, idealPaths));
  const markStarts = sortByKeys(positions, (position) => [position]).filter(
    (position, index, sorted) =>
      position - (sorted[index - 1] ?? Number.NEGATIVE_INFINITY) > SAME_MARK_DISTANCE,
  );
  return positions.map((position) =>
    markStarts.length === idealPaths.length
      ? markStarts.filter((start) => start <= position).length - 1
      : clampValue(Math.round(position), 0, idealPaths.length - 1),
  );
}
