import brushDrillsData from "../data/brushDrills.json" with { type: "json" };
import type { BrushDrill } from "./schemas/brushDrill.ts";

export type { BrushDrill };

/** Ordered from easy to hard. */
export const brushDrills = brushDrillsData as BrushDrill[];

export const BRUSH_STAGES = ["trace", "dots", "freehand"] as const;

export type BrushStage = (typeof BRUSH_STAGES)[number];

export function findBrushDrill(drillId: string): BrushDrill | undefined {
  return brushDrills.find(({ id }) => id === drillId);
}

/** Returns the `taskId` under which attempts at one stage of a drill are stored. */
export function getBrushTaskId(drillId: string, stage: BrushStage): string {
  return `brush-${drillId}-${stage}`;
}
