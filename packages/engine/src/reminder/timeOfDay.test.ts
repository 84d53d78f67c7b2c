import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { convertTimeOfDayToDate, parseTimeOfDay, serializeTimeOfDay } from "./timeOfDay.ts";

const timeArbitrary = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });

test.each([
  ["00:00", { hour: 0, minute: 0 }],
  ["08:30", { hour: 8, minute: 30 }],
  ["23:59", { hour: 23, minute: 59 }],
])("parses %s", (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toEqual(expectedTime);
});

test.each(["24:00", "12:60", "8:30", "08:30:00", ""])("rejects %j", (text) => {
  expect(() => parseTimeOfDay(text)).toThrow("does not match HH:mm");
});

test("parses every serialized time back to itself", () => {
  fc.assert(
    fc.property(timeArbitrary, (time) => {
      expect(parseTimeOfDay(serializeTimeOfDay(time))).toEqual(time);
    }),
    PROPERTY_OPTIONS,
  );
});

test("keeps the hour and minute when converting to a date", () => {
  const date = convertTimeOfDayToDate({ hour: 2, minute: 30 });
  expect([date.getHours(), date.getMinutes()]).toEqual([2, 30]);
});
