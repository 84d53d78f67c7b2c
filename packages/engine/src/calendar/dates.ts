import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** A local calendar date as `YYYY-MM-DD`. */
export type DateKey = string;

const DATE_KEY_FORMAT = "YYYY-MM-DD";

export function toDateKey(instant: Date): DateKey {
  return dayjs(instant).format(DATE_KEY_FORMAT);
}

/** Returns `to` minus `from` in days. Uses UTC, because some local days have no midnight. */
export function countDaysBetween(from: DateKey, to: DateKey): number {
  return dayjs.utc(to).diff(dayjs.utc(from), "day");
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_KEY_FORMAT);
}

/** Formats `date` with a Day.js `template`, independently of the time zone. */
export function formatDateKey(date: DateKey, template: string): string {
  return dayjs.utc(date).format(template);
}

/** Formats the ISO 8601 `instant` with a Day.js `template`, in the local time zone. */
export function formatInstant(instant: string, template: string): string {
  return dayjs(instant).format(template);
}

export function getMillisecondsUntilNextDate(now: Date): number {
  const startOfNextDate = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return startOfNextDate.getTime() - now.getTime();
}
