import { countDaysBetween, type DateKey } from "../calendar/dates.ts";
import type { Progress } from "../userData.ts";

type Streak = Pick<Progress, "streak" | "lastActiveDate">;

/** The furthest that westward travel can move the local date backwards. */
const MAXIMUM_TRAVEL_DAYS = 2;

/** Returns the streak after completing the session of `sessionDate`. */
export function advanceStreak({ streak, lastActiveDate }: Streak, sessionDate: DateKey): Streak {
  if (lastActiveDate === null) return { streak: 1, lastActiveDate: sessionDate };

  const elapsedDays = countDaysBetween(lastActiveDate, sessionDate);
  if (elapsedDays > 1) return { streak: 1, lastActiveDate: sessionDate };
  if (elapsedDays === 1) return { streak: streak + 1, lastActiveDate: sessionDate };
  if (elapsedDays >= -MAXIMUM_TRAVEL_DAYS) return { streak, lastActiveDate };
  // The clock was corrected: lastActiveDate lies in a future that never happened.
  return { streak, lastActiveDate: sessionDate };
}

/** Returns the streak to display on `today`: 0 once a day has been missed. */
export function getCurrentStreak({ streak, lastActiveDate }: Streak, today: DateKey): number {
  return lastActiveDate !== null && countDaysBetween(lastActiveDate, today) <= 1 ? streak : 0;
}
