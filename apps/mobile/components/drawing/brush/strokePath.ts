import type { BrushDrill } from "@halfmoon/content";
import { formatPoint, interpolatePoint, type Point, type Polyline } from "@halfmoon/engine";

/** Renderers disagree on whether a zero-length line has caps, so a dot gets a tiny length. */
const DOT_COMMAND = "h0.01";

/** Returns SVG path data that rounds each vertex of `stroke` and keeps its two ends exact. */
export function buildStrokePath(stroke: Polyline): string {
  "worklet";
  const [start] = stroke;
  if (!start) return "";
  if (stroke.length === 1) return `M${formatPoint(start)}${DOT_COMMAND}`;

  let pathData = `M${formatPoint(start)}`;
  for (let index = 1; index < stroke.length - 1; index++) {
    const vertex = stroke[index] as Point;
    const midpoint = interpolatePoint(vertex, stroke[index + 1] as Point, 0.5);
    pathData += `Q${formatPoint(vertex)} ${formatPoint(midpoint)}`;
  }
  return `${pathData}L${formatPoint(stroke[stroke.length - 1] as Point)}`;
}

export function buildStrokesPath(strokes: readonly Polyline[]): string {
  return strokes.map(buildStrokePath).join("");
}

export function buildDotsPath(dots: readonly Point[]): string {
  return buildStrokesPath(dots.map((dot) => [dot]));
}

export function buildIdealPath({ kind, paths }: BrushDrill): string {
  return paths.map((path) => (kind === "dots" ? path + DOT_COMMAND : path)).join("");
}
