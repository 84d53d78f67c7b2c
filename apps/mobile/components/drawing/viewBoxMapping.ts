import type { Point } from "@halfmoon/engine";
import type { Size } from "@/components/ui/useLayoutSize";
import type { ViewBox } from "./Drawing";

/** How a centered `Drawing` places its units in a view. */
export interface ViewBoxMapping {
  /** Points per drawing unit. */
  scale: number;
  /** The position of the drawing's origin, in points. */
  origin: Point;
}

export function calculateViewBoxMapping(viewBox: ViewBox, size: Size): ViewBoxMapping {
  "worklet";
  const scale = Math.min(size.width / viewBox.width, size.height / viewBox.height);
  return {
    scale,
    origin: {
      x: (size.width - viewBox.width * scale) / 2 - viewBox.x * scale,
      y: (size.height - viewBox.height * scale) / 2 - viewBox.y * scale,
    },
  };
}

export function convertToDrawingPoint(viewPoint: Point, { scale, origin }: ViewBoxMapping): Point {
  "worklet";
  return { x: (viewPoint.x - origin.x) / scale, y: (viewPoint.y - origin.y) / scale };
}

export function convertToViewPoint(drawingPoint: Point, { scale, origin }: ViewBoxMapping): Point {
  "worklet";
  return { x: origin.x + drawingPoint.x * scale, y: origin.y + drawingPoint.y * scale };
}
