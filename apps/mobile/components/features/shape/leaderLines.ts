import type { ShapeParameter, ShapeValues } from "@halfmoon/content";
import {
  convertToNailGeometry,
  formatPoint,
  getHalfWidthAt,
  getOutlinePoint,
  type Point,
} from "@halfmoon/engine";
import { convertToDrawingPoint } from "@/components/drawing/viewBoxMapping";
import { type EditorLayout, getHandleCenter } from "./editorLayout";

/** Returns the point of the nail that `parameter` moves, for a handle at `handleCenter`. */
function getAnchorPoint(
  parameter: ShapeParameter,
  values: ShapeValues,
  handleCenter: Point,
): Point {
  "worklet";
  const geometry = convertToNailGeometry(values);
  switch (parameter) {
    case "sideL":
      return { x: -getHalfWidthAt(geometry, "left", handleCenter.y), y: handleCenter.y };
    case "sideR":
      return { x: getHalfWidthAt(geometry, "right", handleCenter.y), y: handleCenter.y };
    case "length":
      return { x: 0, y: -geometry.length };
    case "corner":
      return getOutlinePoint(geometry, "right", 1.6);
    case "apexY":
      return handleCenter;
  }
}

/** Returns the track of the corner handle in nail units, which shows that it slides sideways. */
export function buildCornerTrack(values: ShapeValues, layout: EditorLayout): string {
  "worklet";
  const start = getHandleCenter("corner", { ...values, corner: 1 }, layout);
  return `M${formatPoint(convertToDrawingPoint(start, layout))}h${layout.trackLength / layout.scale}`;
}

/** Returns one path, in nail units, that joins each handle to the edge that it moves. */
export function buildLeaderLines(
  parameters: ShapeParameter[],
  values: ShapeValues,
  layout: EditorLayout,
): string {
  "worklet";
  let path = "";
  for (const parameter of parameters) {
    const handleCenter = convertToDrawingPoint(getHandleCenter(parameter, values, layout), layout);
    path += `M${formatPoint(handleCenter)}L${formatPoint(getAnchorPoint(parameter, values, handleCenter))}`;
  }
  return path;
}
