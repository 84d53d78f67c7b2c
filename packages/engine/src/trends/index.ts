export * from "./accuracyTrend.ts";
export * from "./frequentShapeError.ts";
export * from "./weekDates.ts";
