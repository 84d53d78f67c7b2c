import { formatPoint, type Point } from "../geometry/point.ts";

/**
 * A nail seen from the side, in nail units: the origin is the cuticle, the tip points to positive
 * x, and the arch rises to negative y.
 */
export interface NailProfileGeometry {
  length: number;
  /** The distance from the cuticle to the apex. Must be less than `length`. */
  apexDistance: number;
  /** The rise above the cuticle. Defaults to a height that grows with `length`. */
  apexHeight?: number;
}

export interface NailProfile {
  /** The closed SVG path of the nail. */
  path: string;
  /** The closed SVG path of a highlight that follows the arch. */
  glossPath: string;
  apex: Point;
}

const APEX_HEIGHT_PER_LENGTH = 0.085;
const TIP_Y = 17;
const TIP_THICKNESS = 5;
const SIDE_WALL_Y = 30;

function formatCubic(firstControl: Point, secondControl: Point, end: Point): string {
  "worklet";
  return `C${formatPoint(firstControl)} ${formatPoint(secondControl)} ${formatPoint(end)}`;
}

function buildProfileGloss(apex: Point, length: number): string {
  "worklet";
  const tipDistance = length - apex.x;
  const start = formatPoint({ x: apex.x * 0.3 + 6, y: apex.y * 0.5 + 7 });
  const end = { x: apex.x + tipDistance * 0.55, y: apex.y * 0.72 + 11 };
  const backX = apex.x * 0.8;
  const frontX = apex.x + tipDistance * 0.2;
  const upperY = apex.y + 3;
  const lowerY = apex.y + 8;
  return [
    `M${start}`,
    formatCubic({ x: backX, y: upperY }, { x: frontX, y: upperY }, end),
    `C${formatPoint({ x: frontX, y: lowerY })} ${formatPoint({ x: backX, y: lowerY })} ${start}Z`,
  ].join("");
}

/** Returns the nail's arch, which is flush at the cuticle, level at the apex and thin at the tip. */
export function buildNailProfile(geometry: NailProfileGeometry): NailProfile {
  "worklet";
  const { length, apexDistance } = geometry;
  const apex = { x: apexDistance, y: -(geometry.apexHeight ?? length * APEX_HEIGHT_PER_LENGTH) };
  const tipDistance = length - apexDistance;
  const lowerTipY = TIP_Y + TIP_THICKNESS;
  const path = [
    "M0 0",
    formatCubic({ x: apex.x * 0.3, y: apex.y * 0.5 }, { x: apex.x * 0.62, y: apex.y }, apex),
    formatCubic(
      { x: apex.x + tipDistance * 0.42, y: apex.y },
      { x: length - tipDistance * 0.2, y: (apex.y + TIP_Y) / 2 },
      { x: length, y: TIP_Y },
    ),
    `Q${formatPoint({ x: length + 2, y: lowerTipY - 1 })} ${formatPoint({ x: length - 3, y: lowerTipY })}`,
    `Q${formatPoint({ x: (length + 90) / 2, y: SIDE_WALL_Y })} 90 ${SIDE_WALL_Y}`,
    `L48 ${SIDE_WALL_Y}C18 ${SIDE_WALL_Y} 2 18 0 0Z`,
  ].join("");
  return { path, glossPath: buildProfileGloss(apex, length), apex };
}
