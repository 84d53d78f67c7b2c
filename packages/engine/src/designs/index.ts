export * from "./nailLayers.ts";
export * from "./placements.ts";
