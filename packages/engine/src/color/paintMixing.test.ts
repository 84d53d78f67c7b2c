import { calculateSaturation } from "./colorValue.ts";
import { calculateWheelAngle } from "./paintersWheel.ts";
import { blendPaints, mixPaints } from "./paintMixing.ts";

test("blue and yellow mix to green", () => {
  const angle = calculateWheelAngle(mixPaints("#2a8fd8", "#f7dc3a"));
  expect(Math.abs(angle - 180)).toBeLessThan(15);
});

test("complements mix to a near gray", () => {
  expect(calculateSaturation(mixPaints("#dc3232", "#3c9a55"))).toBeLessThan(0.25);
});

test("a fraction of 0 returns the first color", () => {
  expect(mixPaints("#dc3232", "#000000", 0)).toBe("#dc3232");
});

test("blendPaints keeps the input colors at even intervals", () => {
  const colors = ["#f7d23e", "#f0557a", "#7b3fb5"];
  expect(blendPaints(colors).filter((_, index) => index % 4 === 0)).toEqual(colors);
});
