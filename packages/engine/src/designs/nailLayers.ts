import type { Design, DesignLayer, NailPosition } from "@halfmoon/content";
import { getShapeGeometry, type NailGeometry } from "../geometry/nailOutline.ts";

const NAIL_LENGTHS: Record<Design["length"], number> = { short: 150, medium: 185, long: 220 };

export function getDesignGeometry({ shape, length }: Design): NailGeometry {
  return getShapeGeometry(shape, NAIL_LENGTHS[length]);
}

export function isOpaqueCoat(layer: DesignLayer): boolean {
  return layer.type === "coat" && layer.opacity === undefined;
}

/** Returns the layers on one nail after step `lastStepIndex`, without those under an opaque coat. */
export function listVisibleLayers(
  design: Pick<Design, "layers">,
  position: NailPosition,
  lastStepIndex: number,
): DesignLayer[] {
  const layers = design.layers.filter(
    ({ stepIndex, nails }) => stepIndex <= lastStepIndex && (!nails || nails.includes(position)),
  );
  return layers.slice(Math.max(0, layers.findLastIndex(isOpaqueCoat)));
}
