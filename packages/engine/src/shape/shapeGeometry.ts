import type { ShapeValues } from "@halfmoon/content";
import type { NailGeometry } from "../geometry/nailOutline.ts";

/** Nail units at value 0, and the units added up to value 1. */
export const SHAPE_RANGES = {
  tipHalfWidth: { minimum: 5, span: 60 },
  length: { minimum: 140, span: 100 },
  apexDistance: { minimum: 30, span: 100 },
} as const;

export function convertToNailGeometry(values: ShapeValues): NailGeometry {
  "worklet";
  const { tipHalfWidth, length } = SHAPE_RANGES;
  return {
    leftTipHalfWidth: tipHalfWidth.minimum + values.sideL * tipHalfWidth.span,
    rightTipHalfWidth: tipHalfWidth.minimum + values.sideR * tipHalfWidth.span,
    length: length.minimum + values.length * length.span,
    cornerRounding: values.corner,
  };
}

/** Returns the distance from the cuticle to the apex, in nail units. */
export function getApexDistance(values: ShapeValues): number {
  "worklet";
  return SHAPE_RANGES.apexDistance.minimum + values.apexY * SHAPE_RANGES.apexDistance.span;
}
