import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useServices } from "@/services/services";
import { brushRecordsQuery } from "./brush";
import { taskRecordsQuery } from "./taskRecords";
import { useToday } from "./today";
import { createTrendsQuery } from "./trends";

/** Reads what the screens next to Home show first, so that they open with their content. */
export function usePrefetchedScreens(): void {
  const { repository } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();

  useEffect(() => {
    for (const { queryKey, read } of [
      taskRecordsQuery,
      brushRecordsQuery,
      createTrendsQuery(today),
    ]) {
      void queryClient.prefetchQuery({ queryKey, queryFn: () => repository.read<unknown>(read) });
    }
  }, [repository, queryClient, today]);
}
