import { BRUSH_STAGES, brushDrills, getBrushTaskId } from "@halfmoon/content";
import type { TaskRecords } from "@halfmoon/engine";
import type { UseQueryResult } from "@tanstack/react-query";
import { type RepositoryQuery, useRepositoryQuery } from "./repositoryHooks";

export const brushRecordsQuery: RepositoryQuery<TaskRecords> = {
  queryKey: ["attempts", "brushRecords"],
  read: (tables) =>
    tables.attempts.getTaskRecords(
      brushDrills.flatMap(({ id }) => BRUSH_STAGES.map((stage) => getBrushTaskId(id, stage))),
    ),
};

/** The data is keyed by `getBrushTaskId`. */
export function useBrushRecords(): UseQueryResult<TaskRecords> {
  return useRepositoryQuery(brushRecordsQuery.queryKey, brushRecordsQuery.read);
}
