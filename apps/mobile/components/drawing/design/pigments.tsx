import type { KitItem } from "@halfmoon/content";
import type { ReactNode } from "react";
import { LinearGradient, RadialGradient, Stop } from "react-native-svg";
import type { Definition, GradientStop } from "../gradients";

export const WHITE = "#ffffff";
export const SHADOW = "#2a1216";

/** Returns the color at `fraction` of the way between two `#rrggbb` colors. */
export function mixColors(fromHex: string, toHex: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const from = Number.parseInt(fromHex.slice(offset, offset + 2), 16);
    const to = Number.parseInt(toHex.slice(offset, offset + 2), 16);
    return Math.round(from + (to - from) * fraction);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

export function lightenColor(hex: string, fraction: number): string {
  return mixColors(hex, WHITE, fraction);
}

export function darkenColor(hex: string, fraction: number): string {
  return mixColors(hex, SHADOW, fraction);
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

function renderStop([offset, color, opacity = 1]: GradientStop): React.JSX.Element {
  return <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />;
}

interface GradientProps {
  definition: Definition;
  stops: readonly GradientStop[];
}

type Coordinates = readonly [x: number, y: number];

/** Runs between two points of the drawing, whatever it fills. Place it inside `Defs`. */
export function SegmentGradient({
  definition,
  stops,
  from: [x1, y1],
  to: [x2, y2],
}: GradientProps & { from: Coordinates; to: Coordinates }): ReactNode {
  return (
    <LinearGradient id={definition.id} gradientUnits="userSpaceOnUse" {...{ x1, y1, x2, y2 }}>
      {stops.map(renderStop)}
    </LinearGradient>
  );
}

/** Spreads from the upper left of the element that it fills. Place it inside `Defs`. */
export function DomeGradient({ definition, stops }: GradientProps): ReactNode {
  return (
    <RadialGradient id={definition.id} cx="38%" cy="34%" fx="38%" fy="34%" r="72%">
      {stops.map(renderStop)}
    </RadialGradient>
  );
}
