import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { calculateWarmth, calculateWheelAngle, WHEEL_COLORS } from "./paintersWheel.ts";

test("the wheel colors lie 30 degrees apart", () => {
  expect(WHEEL_COLORS.map(calculateWheelAngle)).toEqual(WHEEL_COLORS.map((_, index) => index * 30));
});

test("every color has an angle in [0, 360)", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9a-f]{6}$/), (hex) => {
      const angle = calculateWheelAngle(hex);
      return angle >= 0 && angle < 360;
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ["orange", "#f08a2b", 1],
  ["blue", "#2f66b8", 0],
])("the warmth of %s (%s) is %d", (_name, hex, expected) => {
  expect(calculateWarmth(hex)).toBeCloseTo(expected);
});
