import type { ShapeParameter } from "@halfmoon/content";
import {
  type AccuracyTrend,
  countDaysBetween,
  type DateKey,
  type ErrorDirection,
  type FrequentShapeError,
  formatDateKey,
} from "@halfmoon/engine";
import type { BadgeStatus } from "@/state/badgeProgress";

const SHAPE_ERROR_PHRASES: Record<ShapeParameter, Record<ErrorDirection, string>> = {
  sideL: { tooLow: "file the left side too narrow", tooHigh: "leave the left side wide" },
  sideR: { tooLow: "file the right side too narrow", tooHigh: "leave the right side wide" },
  length: { tooLow: "file the nail too short", tooHigh: "leave the nail too long" },
  apexY: { tooLow: "set the apex too near the cuticle", tooHigh: "set the apex too near the tip" },
  corner: { tooLow: "leave the corners too sharp", tooHigh: "round the corners too much" },
};

export function describeShapeError({ parameter, direction }: FrequentShapeError): string {
  return `You tend to ${SHAPE_ERROR_PHRASES[parameter][direction]}`;
}

/** A date older than this is ambiguous without its year. */
const YEARLESS_DAY_COUNT = 300;

/** Returns "Today", "Jan 3" or "Jan 3, 2026". */
export function formatShortDate(date: DateKey, today: DateKey): string {
  if (date === today) return "Today";
  const isRecent = countDaysBetween(date, today) <= YEARLESS_DAY_COUNT;
  return formatDateKey(date, isRecent ? "MMM D" : "MMM D, YYYY");
}

export function describeChange({ first, latest }: AccuracyTrend): string {
  const change = latest.score - first.score;
  if (change === 0) return "Steady";
  return `${change > 0 ? "Up" : "Down"} ${Math.abs(change)}`;
}

/** The chart's text alternative. */
export function describeTrend(areaName: string, { points }: AccuracyTrend, today: DateKey): string {
  const values = points.map(({ date, score }) => `${formatShortDate(date, today)}: ${score}%`);
  return `${areaName} accuracy on your last ${points.length} practice days. ${values.join(". ")}.`;
}

export function describeBadgeProgress({ id, current, required }: BadgeStatus): string {
  return id === "steadyHand" ? `${current}% of ${required}%` : `${current} of ${required}`;
}
