import type { TaskType } from "@halfmoon/content";
import { addDays, type DateKey } from "../calendar/dates.ts";
import { interleaveLists } from "../interleaveLists.ts";
import { PASSING_SCORE } from "../rewards/completion.ts";
import { sortByKeys } from "../sortByKeys.ts";
import type {
  ExperienceLevel,
  Goal,
  PlannedTask,
  PlanReason,
  TaskRecord,
  TaskRecords,
  TaskRef,
} from "../userData.ts";
import { calculateAreaScore } from "./areaScore.ts";

/** The four areas, in the order that breaks the last tie between them. */
export const AREAS = ["shape", "prep", "mistake", "color"] as const satisfies readonly TaskType[];

const GOAL_AREAS: Record<Goal, TaskType[]> = {
  shapes: ["shape"],
  color: ["color"],
  prepSafety: ["prep"],
  designs: ["color", "mistake"],
  firstClients: ["prep", "mistake"],
};

const WEAK_AREA_SCORE = 40;
const PLANNED_AREA_COUNT = 3;
const COOLDOWN_DAYS = 2;

export interface PlanInput {
  today: DateKey;
  level: ExperienceLevel;
  goals: readonly Goal[];
  /** Every task, in teaching order within each type. */
  tasks: readonly TaskRef[];
  taskRecords: TaskRecords;
  /** Scores per area, newest first. */
  recentScores: Readonly<Record<TaskType, readonly number[]>>;
}

type TaskHistory = Pick<PlanInput, "tasks" | "taskRecords">;

/** Returns 0 for an area that was never practiced. */
function getAreaLastSequence({ tasks, taskRecords }: TaskHistory, area: TaskType): number {
  const areaTasks = tasks.filter(({ type }) => type === area);
  return Math.max(0, ...areaTasks.map(({ id }) => taskRecords[id]?.lastSequence ?? 0));
}

function rankAreas(input: PlanInput): TaskType[] {
  const goalAreas = input.goals.flatMap((goal) => GOAL_AREAS[goal]);
  return sortByKeys(AREAS, (area) => [
    calculateAreaScore(input.recentScores[area]),
    getAreaLastSequence(input, area),
    !goalAreas.includes(area),
  ]);
}

function rankTasks({ tasks, taskRecords, today }: PlanInput, area: TaskType): TaskRef[] {
  const cooldownStart = addDays(today, -COOLDOWN_DAYS);
  return sortByKeys(
    tasks.filter(({ type }) => type === area),
    ({ id }) => {
      const record = taskRecords[id];
      if (!record) return [false, false, false, 0];
      return [
        true,
        record.lastDate >= cooldownStart,
        record.lastScore >= PASSING_SCORE,
        record.lastSequence,
      ];
    },
  );
}

function getTaskCount({ level, recentScores }: PlanInput): number {
  if (AREAS.some((area) => calculateAreaScore(recentScores[area]) < WEAK_AREA_SCORE)) return 5;
  return level === "novice" ? 3 : 4;
}

function getTaskReason(record: TaskRecord | undefined): PlanReason {
  if (!record) return { kind: "unseen" };
  return { kind: record.lastScore < PASSING_SCORE ? "missed" : "review", date: record.lastDate };
}

/** Picks today's tasks round-robin from the three lowest areas. */
export function planSession(input: PlanInput): PlannedTask[] {
  const areas = rankAreas(input).slice(0, PLANNED_AREA_COUNT);
  const tasks = interleaveLists(areas.map((area) => rankTasks(input, area)));

  return tasks.slice(0, getTaskCount(input)).map(({ type, id }, index) => {
    const scores = input.recentScores[type];
    const score = Math.round(calculateAreaScore(scores));
    const isLowestArea = index === 0 && scores.length > 0 && score < PASSING_SCORE;
    const reason: PlanReason = isLowestArea
      ? { kind: "lowestArea", score }
      : getTaskReason(input.taskRecords[id]);
    return { type, id, reason };
  });
}

/**
 * Returns the least recently attempted task. An unseen task comes first, from the least recently
 * practiced area.
 */
export function pickRefresher(history: TaskHistory): TaskRef | undefined {
  const areas = sortByKeys(AREAS, (area) => [getAreaLastSequence(history, area)]);
  return sortByKeys(history.tasks, ({ type, id }) => [
    history.taskRecords[id]?.lastSequence ?? 0,
    areas.indexOf(type),
  ])[0];
}
