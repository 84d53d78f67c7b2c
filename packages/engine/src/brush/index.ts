export * from "./brushScore.ts";
export * from "./completion.ts";
export type { BrushFault } from "./faults.ts";
export * from "./idealPaths.ts";
export type { Polyline } from "./polyline.ts";
