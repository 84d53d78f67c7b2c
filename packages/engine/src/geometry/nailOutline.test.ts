import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import {
  buildNailOutline,
  getHalfWidthAt,
  getOutlinePoint,
  getShapeGeometry,
} from "./nailOutline.ts";

const tipHalfWidth = fc.integer({ min: 5, max: 65 });
const anyGeometry = fc.record({
  leftTipHalfWidth: tipHalfWidth,
  rightTipHalfWidth: tipHalfWidth,
  length: fc.integer({ min: 140, max: 240 }),
  cornerRounding: fc.double({ min: 0, max: 1, noNaN: true }),
});

test("a square has parallel sides", () => {
  expect(getHalfWidthAt(getShapeGeometry("square"), "left", -150)).toBeCloseTo(50);
});

test("an almond's sides meet on the center line", () => {
  expect(getOutlinePoint(getShapeGeometry("almond"), "right", 2)).toEqual({ x: 0, y: -205 });
});

test("the outline is a closed path of plain decimal numbers", () => {
  fc.assert(
    fc.property(anyGeometry, (geometry) => /^M[-\d. LQC]+Z$/.test(buildNailOutline(geometry))),
    PROPERTY_OPTIONS,
  );
});

test("a side never turns back toward the cuticle", () => {
  fc.assert(
    fc.property(anyGeometry, fc.integer({ min: 0, max: 19 }), (geometry, step) => {
      const [lower, upper] = [step, step + 1].map((each) =>
        getOutlinePoint(geometry, "right", each / 10),
      );
      return upper.y <= lower.y + 1e-9;
    }),
    PROPERTY_OPTIONS,
  );
});
