import type { BrushDrill } from "@halfmoon/content";
import type { Point } from "../geometry/point.ts";
import { type Polyline, resamplePolyline } from "./polyline.ts";

const CUBIC_STEP_COUNT = 24;
const IDEAL_POINT_SPACING = 3;

function parsePoints(command: string): Point[] {
  const numbers = command.slice(1).split(" ").map(Number);
  return Array.from({ length: numbers.length / 2 }, (_, index) => ({
    x: numbers[2 * index] as number,
    y: numbers[2 * index + 1] as number,
  }));
}

function flattenCubic(controlPoints: Polyline): Polyline {
  return Array.from({ length: CUBIC_STEP_COUNT + 1 }, (_, step) => {
    const t = step / CUBIC_STEP_COUNT;
    const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
    const point = { x: 0, y: 0 };
    controlPoints.forEach(({ x, y }, index) => {
      point.x += x * (weights[index] as number);
      point.y += y * (weights[index] as number);
    });
    return point;
  });
}

/** Resamples each command on its own, so that every corner of `pathData` stays a vertex. */
function flattenPath(pathData: string, spacing: number): Polyline {
  const [moveCommand = "", ...commands] = pathData.split(/(?=[LC])/);
  const points = parsePoints(moveCommand);
  for (const command of commands) {
    const controlPoints = [...points.slice(-1), ...parsePoints(command)];
    const curve = command.startsWith("C") ? flattenCubic(controlPoints) : controlPoints;
    points.push(...resamplePolyline(curve, spacing).slice(1));
  }
  return points;
}

/** Returns the strokes that score 100. */
export function getIdealPaths(drill: BrushDrill): Polyline[] {
  return drill.paths.map((pathData) => flattenPath(pathData, IDEAL_POINT_SPACING));
}

/** Returns the dots of the second stage. A row of dots gives away only its two ends. */
export function getGuideDots(drill: BrushDrill): Polyline {
  const dots = drill.paths.flatMap((pathData) => flattenPath(pathData, drill.guideDotSpacing));
  return drill.kind === "dots" ? resamplePolyline(dots, drill.guideDotSpacing) : dots;
}
