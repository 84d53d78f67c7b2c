import { formatPoint, getHalfWidthAt, type NailGeometry } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { AxisGradient, type Definition } from "./gradients";

export const SHADE_COLOR = "#40161a";

export const NAIL_SHADOW_PROPS = {
  fill: "#4a1f17",
  fillOpacity: 0.13,
  transform: "translate(1.5 2.5)",
};
export const NAIL_EDGE_PROPS = { stroke: "#6b3a34", strokeOpacity: 0.3, strokeWidth: 1 };

/** Darkens both sides, so that the nail reads as curved. */
export function CurvatureGradient({ definition }: { definition: Definition }): ReactNode {
  return (
    <AxisGradient
      definition={definition}
      direction="right"
      stops={[
        [0, SHADE_COLOR, 0.24],
        [0.16, SHADE_COLOR, 0.04],
        [0.42, "#ffffff", 0.08],
        [0.76, SHADE_COLOR, 0.03],
        [1, SHADE_COLOR, 0.26],
      ]}
    />
  );
}

export function GlossGradient({ definition }: { definition: Definition }): ReactNode {
  return (
    <AxisGradient
      definition={definition}
      direction="down"
      stops={[
        [0, "#ffffff", 0.15],
        [0.45, "#ffffff", 0.85],
        [1, "#ffffff", 0.3],
      ]}
    />
  );
}

/** Returns one long and one short highlight. The long one follows the left side's taper. */
export function buildGlossPath(geometry: NailGeometry): string {
  "worklet";
  const topY = -geometry.length * 0.8;
  const top = formatPoint({ x: -getHalfWidthAt(geometry, "left", topY) * 0.5, y: topY });
  const controlY = Math.round(topY * 0.68);
  return `M-24 -26C-38 -48 -37 ${controlY} ${top}C-27 ${controlY} -27 -52 -24 -26ZM33 -42C38 -58 37 -84 33 -104C34 -82 35 -60 33 -42Z`;
}
