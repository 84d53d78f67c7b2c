export * from "./designFilters.ts";
export * from "./designOrder.ts";
export * from "./kitMatch.ts";
export * from "./nailLayers.ts";
export * from "./placements.ts";
