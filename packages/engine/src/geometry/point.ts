export interface Point {
  x: number;
  y: number;
}

export function calculateDistance(from: Point, to: Point): number {
  "worklet";
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the point at `fraction` of the segment from `from` to `to`. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  "worklet";
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Formats `point` as SVG path coordinates, rounded to two decimals. */
export function formatPoint(point: Point): string {
  "worklet";
  return `${Math.round(point.x * 100) / 100} ${Math.round(point.y * 100) / 100}`;
}
