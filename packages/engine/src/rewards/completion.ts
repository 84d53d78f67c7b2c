import type { TypedTask } from "@halfmoon/content";
import type { TaskRecord, TaskRecords } from "../userData.ts";

export const PASSING_SCORE = 80;
export const NEAR_PASSING_SCORE = 50;

export function isTaskComplete(record: TaskRecord | undefined): boolean {
  return record !== undefined && record.bestScore >= PASSING_SCORE;
}

export function countCompleteTasks(tasks: readonly TypedTask[], taskRecords: TaskRecords): number {
  return tasks.filter(({ task }) => isTaskComplete(taskRecords[task.id])).length;
}
