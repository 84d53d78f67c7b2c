import { type BrushStage, brushDrills, getBrushTaskId } from "@halfmoon/content";
import { findIncompleteStage, type TaskRecords } from "@halfmoon/engine";

export function getBestScore(
  drillId: string,
  stage: BrushStage,
  records: TaskRecords,
): number | undefined {
  return records[getBrushTaskId(drillId, stage)]?.bestScore;
}

export function countCompleteDrills(records: TaskRecords): number {
  return brushDrills.filter(({ id }) => findIncompleteStage(id, records) === undefined).length;
}
