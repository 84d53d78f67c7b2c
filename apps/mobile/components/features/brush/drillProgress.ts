import { type BrushStage, getBrushTaskId } from "@halfmoon/content";
import type { TaskRecords } from "@halfmoon/engine";

export function getBestScore(
  drillId: string,
  stage: BrushStage,
  records: TaskRecords,
): number | undefined {
  return records[getBrushTaskId(drillId, stage)]?.bestScore;
}
