import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { formatHex } from "./channels.ts";
import { calculateLightness, calculateSaturation, convertToGray } from "./colorValue.ts";

const channel = fc.double({ min: 0, max: 1, noNaN: true });
const anyHex = fc.tuple(channel, channel, channel).map(formatHex);

test.each([
  ["#000000", 0],
  ["#ffffff", 100],
  ["#777777", 50],
  ["#ff0000", 53.2],
  ["#0000ff", 32.3],
])("the lightness of %s is %d", (hex, expected) => {
  expect(calculateLightness(hex)).toBeCloseTo(expected, 1);
});

test("convertToGray preserves lightness", () => {
  fc.assert(
    fc.property(anyHex, (hex) => {
      expect(calculateLightness(convertToGray(hex))).toBeCloseTo(calculateLightness(hex), 0);
    }),
    PROPERTY_OPTIONS,
  );
});

test("convertToGray removes all saturation", () => {
  fc.assert(
    fc.property(anyHex, (hex) => calculateSaturation(convertToGray(hex)) === 0),
    PROPERTY_OPTIONS,
  );
});

test("a pure hue has saturation 1", () => {
  expect(calculateSaturation("#ff8000")).toBe(1);
});
