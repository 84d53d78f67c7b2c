import type { BadgeId, Design, SelfCheckItem, TaskType, TypedTask } from "@halfmoon/content";
import type { TaskRecords } from "../userData.ts";
import { countCompleteTasks, isTaskComplete } from "./completion.ts";

export interface BadgeFacts {
  tasks: readonly TypedTask[];
  designs: readonly Pick<Design, "id" | "steps">[];
  selfCheckItems: readonly Pick<SelfCheckItem, "id">[];
  taskRecords: TaskRecords;
  /** The stored streak, which is at least 1 once any session has been completed. */
  streak: number;
  tickedStepCounts: Readonly<Record<string, number>>;
  diaryEntryCount: number;
  tickedSelfCheckIds: readonly string[];
}

export interface BadgeProgress {
  current: number;
  required: number;
}

export const STEADY_HAND_SCORE = 95;

function countCompleteTasksOfType({ tasks, taskRecords }: BadgeFacts, taskType: TaskType): number {
  return countCompleteTasks(
    tasks.filter(({ type }) => type === taskType),
    taskRecords,
  );
}

function getShapeBestScores({ tasks, taskRecords }: BadgeFacts): number[] {
  return tasks
    .filter(({ type }) => type === "shape")
    .map(({ task }) => taskRecords[task.id]?.bestScore ?? 0);
}

function countCompleteShapes({ tasks, taskRecords }: BadgeFacts): number {
  const shapes = tasks.flatMap(({ type, task }) =>
    type === "shape" && isTaskComplete(taskRecords[task.id]) ? [task.shape] : [],
  );
  return new Set(shapes).size;
}

function countFinishedDesigns({ designs, tickedStepCounts }: BadgeFacts): number {
  return designs.filter(({ id, steps }) => (tickedStepCounts[id] ?? 0) >= steps.length).length;
}

function countTickedSelfCheckItems({ selfCheckItems, tickedSelfCheckIds }: BadgeFacts): number {
  return selfCheckItems.filter(({ id }) => tickedSelfCheckIds.includes(id)).length;
}

export function calculateBadgeProgress(facts: BadgeFacts): Record<BadgeId, BadgeProgress> {
  return {
    firstSession: { current: facts.streak, required: 1 },
    weekStreak: { current: facts.streak, required: 7 },
    monthStreak: { current: facts.streak, required: 30 },
    fiveShapes: { current: countCompleteShapes(facts), required: 5 },
    steadyHand: { current: Math.max(0, ...getShapeBestScores(facts)), required: STEADY_HAND_SCORE },
    sharpEye: { current: countCompleteTasksOfType(facts, "mistake"), required: 15 },
    colorSense: { current: countCompleteTasksOfType(facts, "color"), required: 30 },
    safeHands: { current: countCompleteTasksOfType(facts, "prep"), required: 20 },
    finishedDesign: { current: countFinishedDesigns(facts), required: 1 },
    firstPhoto: { current: facts.diaryEntryCount, required: 1 },
    portfolio: { current: facts.diaryEntryCount, required: 10 },
    selfCheckDone: { current: countTickedSelfCheckItems(facts), required: 12 },
  };
}

/** Returns the badges whose rule `facts` meets and that are not in `earnedBadgeIds`. */
export function findNewBadges(facts: BadgeFacts, earnedBadgeIds: readonly BadgeId[]): BadgeId[] {
  const entries = Object.entries(calculateBadgeProgress(facts)) as [BadgeId, BadgeProgress][];
  return entries
    .filter(([id, { current, required }]) => current >= required && !earnedBadgeIds.includes(id))
    .map(([id]) => id);
}
