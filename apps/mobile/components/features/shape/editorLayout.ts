import type { ShapeParameter, ShapeValues } from "@halfmoon/content";
import { convertToNailGeometry, getApexDistance, type Point, SHAPE_RANGES } from "@halfmoon/engine";
import type { ViewBoxMapping } from "@/components/drawing/viewBoxMapping";
import type { Size } from "@/components/ui/useLayoutSize";
import { sizes } from "@/theme/tokens";

/**
 * The length handle rides above the tip, the corner handle beside it, and the side handles one row
 * lower, all on tracks that start clear of the center line. So no two targets can overlap.
 * All lengths are in points.
 */
export interface EditorLayout extends ViewBoxMapping {
  /** From the tip up to the center of the length and corner handles. */
  tipGap: number;
  /** From the center line to the start of the horizontal tracks. */
  trackOffset: number;
  trackLength: number;
}

export const HANDLE_SIZE = sizes.touchTarget;
const HANDLE_MARGIN = HANDLE_SIZE / 2 + 2;
const SIDE_HANDLE_DROP = 14;
/** Room for the length handle above the longest nail. */
const HEADROOM = 62;
/** Keeps the smallest task tolerance, 0.22, above 20 pt of finger travel on a small canvas. */
const MINIMUM_DRAG_TRAVEL = 92;

const MAXIMUM_NAIL_LENGTH = SHAPE_RANGES.length.minimum + SHAPE_RANGES.length.span;
const UNITS_BELOW_CUTICLE = 20;
const MINIMUM_VISIBLE_WIDTH = 255;
const MINIMUM_APEX_TO_TIP =
  SHAPE_RANGES.length.minimum - SHAPE_RANGES.apexDistance.minimum - SHAPE_RANGES.apexDistance.span;

export function calculateEditorLayout({ width, height }: Size): EditorLayout {
  const scale = Math.min(
    (height - HEADROOM) / (MAXIMUM_NAIL_LENGTH + UNITS_BELOW_CUTICLE),
    width / MINIMUM_VISIBLE_WIDTH,
  );
  const trackOffset = Math.max(HANDLE_SIZE + 4, 28 * scale + HANDLE_MARGIN);
  return {
    scale,
    origin: { x: width / 2, y: HEADROOM + MAXIMUM_NAIL_LENGTH * scale },
    tipGap: Math.max(HANDLE_SIZE - SIDE_HANDLE_DROP, HANDLE_SIZE - MINIMUM_APEX_TO_TIP * scale),
    trackOffset,
    trackLength: width / 2 - HANDLE_MARGIN - trackOffset,
  };
}

export function getHandleCenter(
  parameter: ShapeParameter,
  values: ShapeValues,
  layout: EditorLayout,
): Point {
  "worklet";
  const { origin, scale, tipGap, trackOffset, trackLength } = layout;
  const tipY = origin.y - convertToNailGeometry(values).length * scale;
  switch (parameter) {
    case "sideL":
      return { x: origin.x - trackOffset - values.sideL * trackLength, y: tipY + SIDE_HANDLE_DROP };
    case "sideR":
      return { x: origin.x + trackOffset + values.sideR * trackLength, y: tipY + SIDE_HANDLE_DROP };
    case "length":
      return { x: origin.x, y: tipY - tipGap };
    case "corner":
      return { x: origin.x + trackOffset + (1 - values.corner) * trackLength, y: tipY - tipGap };
    case "apexY":
      return { x: origin.x, y: origin.y - getApexDistance(values) * scale };
  }
}

/** The finger movement that raises a parameter from 0 to 1. */
export interface DragTravel {
  axis: "x" | "y";
  distance: number;
}

export function getDragTravel(
  parameter: ShapeParameter,
  { scale, trackLength }: EditorLayout,
): DragTravel {
  const trackTravel = Math.max(MINIMUM_DRAG_TRAVEL, trackLength);
  switch (parameter) {
    case "sideR":
      return { axis: "x", distance: trackTravel };
    case "sideL":
    case "corner":
      return { axis: "x", distance: -trackTravel };
    case "length":
      return {
        axis: "y",
        distance: -Math.max(MINIMUM_DRAG_TRAVEL, SHAPE_RANGES.length.span * scale),
      };
    case "apexY":
      return {
        axis: "y",
        distance: -Math.max(MINIMUM_DRAG_TRAVEL, SHAPE_RANGES.apexDistance.span * scale),
      };
  }
}
