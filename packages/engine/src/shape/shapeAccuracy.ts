import type { ShapeParameter, ShapeTask, ShapeValues } from "@halfmoon/content";
import { calculateMean } from "../math/statistics.ts";

const EXPLANATION_THRESHOLD = 0.3;

export type ErrorDirection = "tooLow" | "tooHigh";

export interface ParameterResult {
  parameter: ShapeParameter;
  /** Distance from the target as a fraction of the tolerance, capped at 1. */
  error: number;
  direction: ErrorDirection;
  /** Present when `error` exceeds the explanation threshold. */
  explanation: string | undefined;
}

/** Removes binary floating-point noise, so that `0.53 - 0.5` compares equal to `0.03`. */
function roundOffNoise(value: number): number {
  return Math.round(value * 1e9) / 1e9;
}

export function evaluateShapeParameters(task: ShapeTask, values: ShapeValues): ParameterResult[] {
  return task.params.map((parameter) => {
    const difference = values[parameter] - task.target[parameter];
    const error = roundOffNoise(Math.min(1, Math.abs(difference) / task.tolerance));
    const direction = difference < 0 ? "tooLow" : "tooHigh";
    const explanation =
      error > EXPLANATION_THRESHOLD ? task.explanations[parameter]?.[direction] : undefined;
    return { parameter, error, direction, explanation };
  });
}

/** Returns the accuracy from 0 to 100 over the parameters in `task.params`. */
export function calculateShapeAccuracy(task: ShapeTask, values: ShapeValues): number {
  const results = evaluateShapeParameters(task, values);
  const meanError = calculateMean(results.map(({ error }) => error));
  return Math.round(roundOffNoise(100 * (1 - meanError)));
}

export function selectFaults(results: ParameterResult[]): ParameterResult[] {
  return results.filter(({ explanation }) => explanation !== undefined);
}
