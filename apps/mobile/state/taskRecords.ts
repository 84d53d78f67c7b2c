import { allTasks } from "@halfmoon/content";
import type { TaskRecords, TaskRef } from "@halfmoon/engine";
import type { UseQueryResult } from "@tanstack/react-query";
import type { Tables } from "@/storage/tables";
import { type RepositoryQuery, useRepositoryQuery } from "./repositoryHooks";

export const allTaskRefs: TaskRef[] = allTasks.map(({ type, task }) => ({ type, id: task.id }));

export function readTaskRecords(tables: Tables): Promise<TaskRecords> {
  return tables.attempts.getTaskRecords(allTaskRefs.map(({ id }) => id));
}

export const taskRecordsQuery: RepositoryQuery<TaskRecords> = {
  queryKey: ["attempts", "taskRecords"],
  read: readTaskRecords,
};

export function useTaskRecords(): UseQueryResult<TaskRecords> {
  return useRepositoryQuery(taskRecordsQuery.queryKey, taskRecordsQuery.read);
}
