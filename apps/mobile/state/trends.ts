import { shapeTasks, type TaskType } from "@halfmoon/content";
import {
  type AccuracyTrend,
  buildAccuracyTrend,
  type DateKey,
  type FrequentShapeError,
  findFrequentShapeError,
  listWeekDates,
  SHAPE_ERROR_WINDOW,
} from "@halfmoon/engine";
import type { UseQueryResult } from "@tanstack/react-query";
import type { Tables } from "@/storage/tables";
import { type RepositoryQuery, useRepositoryQuery } from "./repositoryHooks";
import { useToday } from "./today";

export interface Trends {
  accuracy: Record<TaskType, AccuracyTrend | null>;
  shapeError: FrequentShapeError | null;
  /** The dates of this week that have an attempt. */
  practicedDates: DateKey[];
}

async function readTrends(tables: Tables, today: DateKey): Promise<Trends> {
  const readAccuracy = async (taskType: TaskType): Promise<AccuracyTrend | null> =>
    buildAccuracyTrend(await tables.trends.listPracticeDays(taskType, today), today);
  const shapeAttempts = await tables.attempts.listRecent("shape", SHAPE_ERROR_WINDOW);
  return {
    accuracy: {
      shape: await readAccuracy("shape"),
      mistake: await readAccuracy("mistake"),
      color: await readAccuracy("color"),
      prep: await readAccuracy("prep"),
    },
    shapeError: findFrequentShapeError(shapeAttempts, shapeTasks),
    practicedDates: await tables.trends.filterPracticedDates(listWeekDates(today)),
  };
}

export function createTrendsQuery(today: DateKey): RepositoryQuery<Trends> {
  return { queryKey: ["attempts", "trends", today], read: (tables) => readTrends(tables, today) };
}

export function useTrends(): UseQueryResult<Trends> {
  const { queryKey, read } = createTrendsQuery(useToday());
  return useRepositoryQuery(queryKey, read);
}
