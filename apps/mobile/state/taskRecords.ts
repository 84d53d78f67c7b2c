import { allTasks } from "@halfmoon/content";
import type { TaskRecords, TaskRef } from "@halfmoon/engine";
import type { UseQueryResult } from "@tanstack/react-query";
import type { Tables } from "@/storage/tables";
import { useRepositoryQuery } from "./repositoryHooks";

export const allTaskRefs: TaskRef[] = allTasks.map(({ type, task }) => ({ type, id: task.id }));

export function readTaskRecords(tables: Tables): Promise<TaskRecords> {
  return tables.attempts.getTaskRecords(allTaskRefs.map(({ id }) => id));
}

export function useTaskRecords(): UseQueryResult<TaskRecords> {
  return useRepositoryQuery(["attempts", "taskRecords"], readTaskRecords);
}
