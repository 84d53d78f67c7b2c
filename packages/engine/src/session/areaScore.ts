import { calculateMean } from "../math/statistics.ts";

/** The number of most recent attempts that make up an area score. */
export const AREA_SCORE_WINDOW = 10;

const UNPRACTICED_AREA_SCORE = 50;

/** Returns the mean of the newest scores. `recentScores` is ordered newest first. */
export function calculateAreaScore(recentScores: readonly number[]): number {
  const scores = recentScores.slice(0, AREA_SCORE_WINDOW);
  if (scores.length === 0) return UNPRACTICED_AREA_SCORE;
  return calculateMean(scores);
}
