import type { TaskRecord } from "../userData.ts";

export const PASSING_SCORE = 80;

export function isTaskComplete(record: TaskRecord | undefined): boolean {
  return record !== undefined && record.bestScore >= PASSING_SCORE;
}
