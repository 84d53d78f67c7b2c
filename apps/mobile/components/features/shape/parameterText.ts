import type { ShapeParameter, ShapeValues } from "@halfmoon/content";
import {
  convertToNailGeometry,
  type ErrorDirection,
  getApexDistance,
  NAIL_HALF_WIDTH,
} from "@halfmoon/engine";

const FINGERTIP_DISTANCE = 130;

export const PARAMETER_TEXT: Record<ShapeParameter, Record<"name" | ErrorDirection, string>> = {
  sideL: { name: "Left side", tooLow: "Too narrow", tooHigh: "Too wide" },
  sideR: { name: "Right side", tooLow: "Too narrow", tooHigh: "Too wide" },
  length: { name: "Length", tooLow: "Too short", tooHigh: "Too long" },
  apexY: { name: "Apex", tooLow: "Too far back", tooHigh: "Too near tip" },
  corner: { name: "Corners", tooLow: "Too sharp", tooHigh: "Too round" },
};

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** States a handle's position for screen readers, in the terms that the prompts use. */
export function describeParameterValue(parameter: ShapeParameter, values: ShapeValues): string {
  const geometry = convertToNailGeometry(values);
  switch (parameter) {
    case "sideL":
    case "sideR": {
      const tipHalfWidth =
        parameter === "sideL" ? geometry.leftTipHalfWidth : geometry.rightTipHalfWidth;
      const width = formatPercent(tipHalfWidth / NAIL_HALF_WIDTH);
      return width === "100%" ? "Parallel, full width" : `${width} of full width`;
    }
    case "length":
      return `${(geometry.length / (2 * NAIL_HALF_WIDTH)).toFixed(2)} widths long`;
    case "apexY":
      return `${formatPercent(getApexDistance(values) / FINGERTIP_DISTANCE)} of the way to the fingertip`;
    case "corner":
      return `${formatPercent(1 - values.corner)} of the tip flat`;
  }
}
