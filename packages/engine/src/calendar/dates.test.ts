import { execFileSync } from "node:child_process";
import path from "node:path";
import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { addDays, countDaysBetween } from "./dates.ts";

const HOUR = 3_600_000;

/** Evaluates `expression` in a child process, because a Jest worker cannot change its time zone. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `import * as dates from "./dates.ts"; console.log(JSON.stringify(${expression}));`;
  const output = execFileSync(
    process.execPath,
    ["--import=tsx", "--input-type=module", "--eval", script],
    {
      cwd: path.resolve("packages/engine/src/calendar"),
      env: { ...process.env, TZ: timeZone },
    },
  );
  return JSON.parse(output);
}

test.each([
  ["America/New_York", "2026-03-07", "2026-03-08", "2026-03-09"],
  ["America/New_York", "2026-10-31", "2026-11-01", "2026-11-02"],
  ["America/Santiago", "2026-09-05", "2026-09-06", "2026-09-07"],
])(
  "in %s the clock change after %s counts as one day on each side",
  (timeZone, before, during, after) => {
    const expression = `[dates.countDaysBetween("${before}", "${during}"), dates.countDaysBetween("${during}", "${after}")]`;
    expect(evaluateInTimeZone(timeZone, expression)).toEqual([1, 1]);
  },
);

test.each([
  ["America/New_York", "2026-03-08T00:00:00", 23],
  ["America/New_York", "2026-11-01T00:00:00", 25],
  ["America/Santiago", "2026-09-05T23:00:00", 1],
])("in %s at %s the next date starts in %d hours", (timeZone, localTime, expectedHours) => {
  const expression = `dates.getMillisecondsUntilNextDate(new Date("${localTime}"))`;
  expect(evaluateInTimeZone(timeZone, expression)).toBe(expectedHours * HOUR);
});

test("20:25 on December 31 in New York belongs to the old year", () => {
  const expression = `dates.toDateKey(new Date("2027-01-01T01:25:00Z"))`;
  expect(evaluateInTimeZone("America/New_York", expression)).toBe("2026-12-31");
});

test("countDaysBetween inverts addDays", () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      return countDaysBetween("2026-06-10", addDays("2026-06-10", dayCount)) === dayCount;
    }),
    PROPERTY_OPTIONS,
  );
});
