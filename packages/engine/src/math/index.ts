export { clampValue } from "./clampValue.ts";
export { hashToFraction } from "./hashToFraction.ts";
export { calculateMean, calculateSum } from "./statistics.ts";
