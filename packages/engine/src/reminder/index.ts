export * from "./timeOfDay.ts";
