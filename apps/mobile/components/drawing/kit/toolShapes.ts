import { buildRoundedRectPath } from "../paths";

/** One path of a tool picture. It is stroked if `strokeWidth` is given, and filled otherwise. */
export type ToolShape = readonly [path: string, color: string, strokeWidth?: number];

/** Drawn upright in a frame from -32 to 32 on both axes, then turned by `degrees`. */
export interface ToolDrawing {
  degrees?: number;
  shapes: readonly ToolShape[];
}

export const TOOL_COLORS = {
  white: "#ffffff",
  porcelain: "#e6dfdc",
  steel: "#b4bac4",
  darkSteel: "#7c8492",
  charcoal: "#5b5560",
  rose: "#d9708f",
  blush: "#f5bfcd",
  gold: "#dcab3e",
  paleGold: "#f6df9c",
  darkGold: "#b3822a",
  bristle: "#a86a3a",
  violet: "#9a82de",
  glass: "#c3e0f0",
  blue: "#6aa5d0",
  sage: "#7fae8e",
} as const;

/** Returns a rounded rectangle that is centered on x = 0. */
export function buildBlock(width: number, top: number, bottom: number, radius: number): string {
  return buildRoundedRectPath(-width / 2, top, width, bottom - top, radius);
}
