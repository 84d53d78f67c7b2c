import type { BrushDrill } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";
import { darkenColor, lightenColor } from "../design/pigments";
import { ROUND_LINE_PROPS } from "../lineProps";

/** In nail units. */
export function getBrushWidth({ kind }: BrushDrill): number {
  return kind === "dots" ? 11 : 5;
}

/**
 * Returns the layers of a bead of polish, bottom first: shadow, rim, body, sheen and glint. They
 * are opaque, so that paths which overlap show no seam.
 */
export function getPolishLayers(drill: BrushDrill): PathProps[] {
  const { baseHex, polishHex } = drill;
  const layers = [
    { stroke: darkenColor(baseHex, 0.2), width: 1.02, offset: 0.1 },
    { stroke: darkenColor(polishHex, 0.16), width: 1, offset: 0 },
    { stroke: polishHex, width: 0.8, offset: -0.05 },
    { stroke: lightenColor(polishHex, 0.16), width: 0.42, offset: -0.12 },
    {
      stroke: lightenColor(polishHex, 0.72),
      width: drill.kind === "dots" ? 0.2 : 0.11,
      offset: -0.17,
    },
  ];
  const brushWidth = getBrushWidth(drill);
  return layers.map(({ stroke, width, offset }) => ({
    ...ROUND_LINE_PROPS,
    stroke,
    strokeWidth: width * brushWidth,
    transform: `translate(${offset * brushWidth} ${offset * brushWidth})`,
  }));
}

/** Paints `pathData` as glossy polish. Five drawn elements. */
export function Polish({ drill, pathData }: { drill: BrushDrill; pathData: string }): ReactNode {
  if (pathData === "") return null;
  return getPolishLayers(drill).map((layer) => (
    <Path key={layer.strokeWidth} d={pathData} {...layer} />
  ));
}
