import type { NailShape } from "@halfmoon/content";
import { formatPoint, interpolatePoint, type Point } from "./point.ts";

/**
 * A nail seen from above, in nail units: the nail bed is 100 wide, the origin is the center of
 * the cuticle, and the tip points to negative y.
 */
export interface NailGeometry {
  /** Half-widths of the tip before rounding. 50 makes the side parallel to the finger. */
  leftTipHalfWidth: number;
  rightTipHalfWidth: number;
  length: number;
  /** 0 is a sharp corner, and 1 leaves no flat tip. */
  cornerRounding: number;
}

export const NAIL_HALF_WIDTH = 50;
export const NAIL_BED_LENGTH = 125;

const TAPER_START_Y = -88;
/** Control-point fraction at which a cubic approximates a circular arc. */
const ARC_CONTROL_FRACTION = 0.56;

const SHAPE_PRESETS: Record<
  NailShape,
  { tipHalfWidth: number; length: number; cornerRounding: number }
> = {
  almond: { tipHalfWidth: 15, length: 205, cornerRounding: 1 },
  oval: { tipHalfWidth: 38, length: 180, cornerRounding: 1 },
  square: { tipHalfWidth: 50, length: 165, cornerRounding: 0.04 },
  softSquare: { tipHalfWidth: 50, length: 165, cornerRounding: 0.35 },
  ballerina: { tipHalfWidth: 26, length: 215, cornerRounding: 0.08 },
};

/** Returns the ideal geometry of `shape`, at its typical length unless `length` is given. */
export function getShapeGeometry(shape: NailShape, length?: number): NailGeometry {
  const preset = SHAPE_PRESETS[shape];
  return {
    leftTipHalfWidth: preset.tipHalfWidth,
    rightTipHalfWidth: preset.tipHalfWidth,
    length: length ?? preset.length,
    cornerRounding: preset.cornerRounding,
  };
}

/** One side of the outline: a quadratic taper, then a cubic corner with matching tangents. */
interface SideCurve {
  taperStart: Point;
  taperControl: Point;
  cornerStart: Point;
  cornerStartControl: Point;
  cornerEndControl: Point;
  cornerEnd: Point;
}

export type NailSide = "left" | "right";

function calculateSideCurve(geometry: NailGeometry, side: NailSide): SideCurve {
  "worklet";
  const { length, cornerRounding } = geometry;
  const sign = side === "left" ? -1 : 1;
  const tipHalfWidth = side === "left" ? geometry.leftTipHalfWidth : geometry.rightTipHalfWidth;
  const taperLength = length + TAPER_START_Y;
  const cornerWidth = tipHalfWidth * cornerRounding;
  const cornerHeight = Math.min(cornerWidth * (1 + 0.25 * cornerRounding), taperLength * 0.75);
  // A rounder tip keeps the wall straight for longer, which makes the taper convex.
  const controlOffset = (taperLength - cornerHeight) * (0.24 + 0.3 * cornerRounding);
  const taperControl = { x: sign * NAIL_HALF_WIDTH, y: TAPER_START_Y - controlOffset };
  const sharpCorner = { x: sign * tipHalfWidth, y: -length };
  const cornerFraction = cornerHeight / (taperLength - controlOffset);
  const cornerStart = interpolatePoint(sharpCorner, taperControl, cornerFraction);
  const cornerEnd = { x: sign * (tipHalfWidth - cornerWidth), y: -length };
  return {
    taperStart: { x: sign * NAIL_HALF_WIDTH, y: TAPER_START_Y },
    taperControl,
    cornerStart,
    cornerStartControl: interpolatePoint(cornerStart, sharpCorner, ARC_CONTROL_FRACTION),
    cornerEndControl: interpolatePoint(cornerEnd, sharpCorner, ARC_CONTROL_FRACTION),
    cornerEnd,
  };
}

/** Returns the closed SVG path of the nail. */
export function buildNailOutline(geometry: NailGeometry): string {
  "worklet";
  const right = calculateSideCurve(geometry, "right");
  const left = calculateSideCurve(geometry, "left");
  return [
    "M0 0C27 0 50 -12 50 -48",
    `L${formatPoint(right.taperStart)}`,
    `Q${formatPoint(right.taperControl)} ${formatPoint(right.cornerStart)}`,
    `C${formatPoint(right.cornerStartControl)} ${formatPoint(right.cornerEndControl)} ${formatPoint(right.cornerEnd)}`,
    `L${formatPoint(left.cornerEnd)}`,
    `C${formatPoint(left.cornerEndControl)} ${formatPoint(left.cornerStartControl)} ${formatPoint(left.cornerStart)}`,
    `Q${formatPoint(left.taperControl)} ${formatPoint(left.taperStart)}`,
    "L-50 -48C-50 -12 -27 0 0 0Z",
  ].join("");
}

/** Evaluates the Bézier curve with `controlPoints` at `fraction`, by De Casteljau's algorithm. */
function evaluateBezier(controlPoints: Point[], fraction: number): Point {
  "worklet";
  const points = controlPoints.slice();
  for (let pointCount = points.length - 1; pointCount > 0; pointCount--) {
    for (let index = 0; index < pointCount; index++) {
      points[index] = interpolatePoint(
        points[index] as Point,
        points[index + 1] as Point,
        fraction,
      );
    }
  }
  return points[0] as Point;
}

/**
 * Returns a point on one side of the outline. `position` runs from 0 (start of the taper) through
 * 1 (start of the corner) to 2 (end of the corner).
 */
export function getOutlinePoint(geometry: NailGeometry, side: NailSide, position: number): Point {
  "worklet";
  const curve = calculateSideCurve(geometry, side);
  if (position <= 1) {
    return evaluateBezier([curve.taperStart, curve.taperControl, curve.cornerStart], position);
  }
  return evaluateBezier(
    [curve.cornerStart, curve.cornerStartControl, curve.cornerEndControl, curve.cornerEnd],
    position - 1,
  );
}

/** Returns the distance from the center line to one side of the outline at `y`, above the taper's start. */
export function getHalfWidthAt(geometry: NailGeometry, side: NailSide, y: number): number {
  "worklet";
  let lowerPosition = 0;
  let upperPosition = 2;
  for (let iteration = 0; iteration < 12; iteration++) {
    const position = (lowerPosition + upperPosition) / 2;
    if (getOutlinePoint(geometry, side, position).y > y) {
      lowerPosition = position;
    } else {
      upperPosition = position;
    }
  }
  return Math.abs(getOutlinePoint(geometry, side, lowerPosition).x);
}
