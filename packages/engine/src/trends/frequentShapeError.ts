import type { ShapeParameter, ShapeTask } from "@halfmoon/content";
import {
  type ErrorDirection,
  evaluateShapeParameters,
  selectFaults,
} from "../shape/shapeAccuracy.ts";
import type { Attempt } from "../userData.ts";

/** The number of most recent shape attempts that are searched for a frequent error. */
export const SHAPE_ERROR_WINDOW = 20;

const MINIMUM_ERROR_COUNT = 2;

export interface FrequentShapeError {
  parameter: ShapeParameter;
  direction: ErrorDirection;
  /** The number of attempts with this error. */
  count: number;
  /** The task in which it last occurred. */
  taskId: string;
}

type ShapeAttempt = Pick<Attempt, "taskId" | "answer">;

function listExplainedErrors(
  { taskId, answer }: ShapeAttempt,
  tasks: readonly ShapeTask[],
): Omit<FrequentShapeError, "count">[] {
  const task = tasks.find(({ id }) => id === taskId);
  if (!task || answer.kind !== "shape") return [];
  return selectFaults(evaluateShapeParameters(task, answer.values)).map(
    ({ parameter, direction }) => ({ parameter, direction, taskId }),
  );
}

/**
 * Returns the most repeated error in `attempts`, which are ordered newest first, or `null` if none
 * repeats. The more recent error wins a tie.
 */
export function findFrequentShapeError(
  attempts: readonly ShapeAttempt[],
  tasks: readonly ShapeTask[],
): FrequentShapeError | null {
  const errors = attempts.flatMap((attempt) => listExplainedErrors(attempt, tasks));
  const countedErrors = errors.map((error) => ({
    ...error,
    count: errors.filter(
      ({ parameter, direction }) => parameter === error.parameter && direction === error.direction,
    ).length,
  }));
  const highestCount = Math.max(MINIMUM_ERROR_COUNT, ...countedErrors.map(({ count }) => count));
  return countedErrors.find(({ count }) => count === highestCount) ?? null;
}
