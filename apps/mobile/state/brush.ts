import { BRUSH_STAGES, brushDrills, getBrushTaskId } from "@halfmoon/content";
import type { TaskRecords } from "@halfmoon/engine";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRepositoryQuery } from "./repositoryHooks";

/** The data is keyed by `getBrushTaskId`. */
export function useBrushRecords(): UseQueryResult<TaskRecords> {
  return useRepositoryQuery(["attempts", "brushRecords"], (tables) =>
    tables.attempts.getTaskRecords(
      brushDrills.flatMap(({ id }) => BRUSH_STAGES.map((stage) => getBrushTaskId(id, stage))),
    ),
  );
}
