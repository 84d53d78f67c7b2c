import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { addDays } from "../calendar/dates.ts";
import { advanceStreak, getCurrentStreak } from "./streak.ts";

const stored = { streak: 3, lastActiveDate: "2026-06-10" };

test("the first completion starts the streak at 1", () => {
  expect(advanceStreak({ streak: 0, lastActiveDate: null }, "2026-06-10")).toEqual({
    streak: 1,
    lastActiveDate: "2026-06-10",
  });
});

test.each([
  ["adds 1 on the next day", "2026-06-11", 4, "2026-06-11"],
  ["ignores a repeat on the same day", "2026-06-10", 3, "2026-06-10"],
  ["restarts at 1 after a missed day", "2026-06-12", 1, "2026-06-12"],
  ["changes nothing one day back, after travel west", "2026-06-09", 3, "2026-06-10"],
  ["changes nothing two days back, after travel west", "2026-06-08", 3, "2026-06-10"],
  ["keeps the streak and moves the date after a corrected clock", "2026-06-07", 3, "2026-06-07"],
])("a completion %s", (_name, sessionDate, streak, lastActiveDate) => {
  expect(advanceStreak(stored, sessionDate)).toEqual({ streak, lastActiveDate });
});

test.each([
  ["2026-06-09", 3],
  ["2026-06-11", 3],
  ["2026-06-12", 0],
])("on %s the displayed streak is %d", (today, expectedStreak) => {
  expect(getCurrentStreak(stored, today)).toBe(expectedStreak);
});

test("consecutive days from any start date give a streak of their count", () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.integer({ min: 1, max: 20 }), (startOffset, dayCount) => {
      const dates = Array.from({ length: dayCount }, (_, index) =>
        addDays("2026-01-01", startOffset + index),
      );
      return dates.reduce(advanceStreak, { streak: 0, lastActiveDate: null }).streak === dayCount;
    }),
    PROPERTY_OPTIONS,
  );
});
