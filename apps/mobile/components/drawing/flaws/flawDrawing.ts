import type { SkinTone } from "@halfmoon/content";
import type { NailGeometry } from "@halfmoon/engine";
import type { ComponentType } from "react";
import type { ViewBox } from "../Drawing";

export interface FlawNailProps {
  skinTone: SkinTone;
  /** `false` draws the same nail done right. */
  hasFlaw: boolean;
}

export interface FlawDrawing {
  view: "top" | "side";
  /** Contains the nail and the task's `flawZone`. */
  viewBox: ViewBox;
  /** Drawn on top of the finger. */
  FlawNail: ComponentType<FlawNailProps>;
}

const TIP_MARGIN = 30;
const CUTICLE_MARGIN = 32;

export function createTopViewDrawing(
  { length }: NailGeometry,
  FlawNail: FlawDrawing["FlawNail"],
): FlawDrawing {
  const height = TIP_MARGIN + length + CUTICLE_MARGIN;
  return {
    view: "top",
    viewBox: { x: -95, y: -length - TIP_MARGIN, width: 190, height },
    FlawNail,
  };
}

export function createSideViewDrawing(FlawNail: FlawDrawing["FlawNail"]): FlawDrawing {
  return { view: "side", viewBox: { x: -55, y: -58, width: 280, height: 180 }, FlawNail };
}
