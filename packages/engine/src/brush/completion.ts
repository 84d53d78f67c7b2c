import { BRUSH_STAGES, type BrushStage, brushDrills, getBrushTaskId } from "@halfmoon/content";
import { isTaskComplete } from "../rewards/completion.ts";
import type { TaskRecords } from "../userData.ts";

/** Returns the first stage without a passing score, or `undefined` when the drill is complete. */
export function findIncompleteStage(drillId: string, records: TaskRecords): BrushStage | undefined {
  return BRUSH_STAGES.find((stage) => !isTaskComplete(records[getBrushTaskId(drillId, stage)]));
}

export function countCompleteDrills(records: TaskRecords): number {
  return brushDrills.filter(({ id }) => findIncompleteStage(id, records) === undefined).length;
}
