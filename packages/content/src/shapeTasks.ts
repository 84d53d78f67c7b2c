import shapeGuidesData from "../data/shapeGuides.json" with { type: "json" };
import shapeTasksData from "../data/shapeTasks.json" with { type: "json" };
import type { ShapeGuide, ShapeTask } from "./schemas/shapeTask.ts";

export type { ShapeGuide, ShapeTask };

export const shapeTasks = shapeTasksData as ShapeTask[];
export const shapeGuides = shapeGuidesData as ShapeGuide[];
export type { ShapeParameter, ShapeValues } from "./schemas/shapeTask.ts";
