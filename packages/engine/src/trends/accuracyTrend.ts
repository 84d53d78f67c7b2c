import { countDaysBetween, type DateKey } from "../calendar/dates.ts";
import { calculateAreaScore } from "../session/areaScore.ts";

/** A trend counts practice days, not calendar days, so that a long break does not empty it. */
export const TREND_DAY_COUNT = 14;

/** After this many days without practice, the trend no longer describes the present. */
const STALE_AFTER_DAYS = 7;

export interface PracticeDay {
  date: DateKey;
  /** The area's latest scores at the end of `date`, newest first. Includes earlier days. */
  recentScores: number[];
}

export type TrendPoint = { date: DateKey; score: number };

export interface AccuracyTrend {
  /** The area score at the end of each practice day, oldest first. */
  points: TrendPoint[];
  first: TrendPoint;
  latest: TrendPoint;
  isStale: boolean;
}

/** Returns `null` for an area without practice. `days` is ordered oldest first. */
export function buildAccuracyTrend(
  days: readonly PracticeDay[],
  today: DateKey,
): AccuracyTrend | null {
  const points = days.map(({ date, recentScores }) => ({
    date,
    score: Math.round(calculateAreaScore(recentScores)),
  }));
  const first = points[0];
  const latest = points[points.length - 1];
  if (!first || !latest) return null;
  return {
    points,
    first,
    latest,
    isStale: countDaysBetween(latest.date, today) > STALE_AFTER_DAYS,
  };
}
