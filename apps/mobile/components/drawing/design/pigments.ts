import type { KitItem } from "@halfmoon/content";
import { mixColors } from "@halfmoon/engine";
import { WHITE } from "../colors";
import type { GradientStop } from "../gradients";

export const SHADOW_COLOR = "#2a1216";

export function lightenColor(hex: string, fraction: number): string {
  return mixColors(hex, WHITE, fraction);
}

export function darkenColor(hex: string, fraction: number): string {
  return mixColors(hex, SHADOW_COLOR, fraction);
}

export function getItemColor({ id, hex }: KitItem): string {
  if (!hex) throw new Error(`Kit item "${id}" is drawn but has no hex.`);
  return hex;
}

const IRIDESCENT_STOPS: GradientStop[] = [
  [0, "#8fd0ff"],
  [0.22, "#c9a4ff"],
  [0.4, "#ff9fd0"],
  [0.55, "#ffe29a"],
  [0.72, "#93f2d6"],
  [1, "#8fb8ff"],
];

/** Returns the reflections of a metallic or iridescent item, or `undefined` for a flat color. */
export function getReflectionStops(item: KitItem): GradientStop[] | undefined {
  if (item.finish === "iridescent") return IRIDESCENT_STOPS;
  if (item.finish !== "metallic") return undefined;
  const color = getItemColor(item);
  return [
    [0, darkenColor(color, 0.2)],
    [0.18, lightenColor(color, 0.36)],
    [0.34, darkenColor(color, 0.16)],
    [0.52, lightenColor(color, 0.42)],
    [0.68, darkenColor(color, 0.18)],
    [0.84, lightenColor(color, 0.3)],
    [1, color],
  ];
}
