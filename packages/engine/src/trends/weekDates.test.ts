import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { addDays, formatDateKey } from "../calendar/dates.ts";
import { listWeekDates } from "./weekDates.ts";

const anyDate = fc.integer({ min: 0, max: 4000 }).map((offset) => addDays("2024-01-01", offset));

test("a Sunday ends its week", () => {
  expect(listWeekDates("2027-01-03")[6]).toBe("2027-01-03");
});

test("a week contains its date", () => {
  fc.assert(
    fc.property(anyDate, (date) => listWeekDates(date).includes(date)),
    PROPERTY_OPTIONS,
  );
});

test("a week runs from Monday to Sunday", () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const weekdays = listWeekDates(date).map((weekDate) => formatDateKey(weekDate, "dd"));
      expect(weekdays).toEqual(["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]);
    }),
    PROPERTY_OPTIONS,
  );
});
