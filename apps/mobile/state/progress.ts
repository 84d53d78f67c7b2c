import type { Progress } from "@halfmoon/engine";
import type { UseQueryResult } from "@tanstack/react-query";
import { useRepositoryQuery } from "./repositoryHooks";

export function useProgress(): UseQueryResult<Progress> {
  return useRepositoryQuery(["progress"], (tables) => tables.progress.get());
}
