import type { BrushDrill } from "@halfmoon/content";
import type { ReactNode } from "react";
import { Path, type PathProps } from "react-native-svg";
import { ROUND_LINE_PROPS } from "./strokePath";

/** In nail units. */
export function getBrushWidth({ kind }: BrushDrill): number {
  return kind === "dots" ? 11 : 5;
}

/** Moves each channel of `hex` toward `targetChannel` (0 to 255) by `fraction`. */
function mixColor(hex: string, targetChannel: number, fraction: number): string {
  const channels = [1, 3, 5].map((start) => Number.parseInt(hex.slice(start, start + 2), 16));
  return `rgb(${channels.map((value) => Math.round(value + (targetChannel - value) * fraction))})`;
}

/**
 * Returns the layers of a bead of polish, bottom first: shadow, rim, body, sheen and glint. They
 * are opaque, so that paths which overlap show no seam.
 */
export function getPolishLayers(drill: BrushDrill): (PathProps & { stroke: string })[] {
  const { baseHex, polishHex } = drill;
  const layers = [
    { stroke: mixColor(baseHex, 0, 0.2), width: 1.02, offset: 0.1 },
    { stroke: mixColor(polishHex, 0, 0.16), width: 1, offset: 0 },
    { stroke: polishHex, width: 0.8, offset: -0.05 },
    { stroke: mixColor(polishHex, 255, 0.16), width: 0.42, offset: -0.12 },
    {
      stroke: mixColor(polishHex, 255, 0.72),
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
