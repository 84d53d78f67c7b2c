import { addDays, type DateKey, formatDateKey } from "../calendar/dates.ts";

const DAYS_PER_WEEK = 7;

/** Returns the dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: DateKey): DateKey[] {
  const daysSinceSunday = Number(formatDateKey(date, "d"));
  const daysSinceMonday = (daysSinceSunday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(date, index - daysSinceMonday),
  );
}
