import mistakeTasksData from "../data/mistakeTasks.json" with { type: "json" };
import type { MistakeTask } from "./schemas/mistakeTask.ts";

export type { MistakeTask };

export const mistakeTasks = mistakeTasksData as MistakeTask[];
