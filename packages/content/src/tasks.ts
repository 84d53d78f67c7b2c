import { type ColorRound, colorRounds } from "./colorRounds.ts";
import { type MistakeTask, mistakeTasks } from "./mistakeTasks.ts";
import { type PrepCase, prepCases } from "./prepCases.ts";
import { type ShapeTask, shapeTasks } from "./shapeTasks.ts";

export type TypedTask =
  | { type: "shape"; task: ShapeTask }
  | { type: "mistake"; task: MistakeTask }
  | { type: "color"; task: ColorRound }
  | { type: "prep"; task: PrepCase };

export type TaskType = TypedTask["type"];

/** Every task of the four trainers, in teaching order within each type. */
export const allTasks: TypedTask[] = [
  ...shapeTasks.map((task) => ({ type: "shape" as const, task })),
  ...mistakeTasks.map((task) => ({ type: "mistake" as const, task })),
  ...colorRounds.map((task) => ({ type: "color" as const, task })),
  ...prepCases.map((task) => ({ type: "prep" as const, task })),
];

export function findTask(taskId: string): TypedTask | undefined {
  return allTasks.find(({ task }) => task.id === taskId);
}

export function getTasksOfType(type: TaskType): TypedTask[] {
  return allTasks.filter((typedTask) => typedTask.type === type);
}
