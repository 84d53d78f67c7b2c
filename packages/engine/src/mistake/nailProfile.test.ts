import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { buildNailProfile } from "./nailProfile.ts";

const geometries = fc.record({
  length: fc.integer({ min: 140, max: 240 }),
  apexDistance: fc.integer({ min: 30, max: 130 }),
});

/** Returns the end points and control points of `path`, whose convex hull contains it. */
function parsePathPoints(path) {
  return [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

test("starts and ends at the cuticle", () => {
  expect(buildNailProfile({ length: 200, apexDistance: 80 }).path).toMatch(/^M0 0.* 0 0Z$/);
});

test("places the apex at apexDistance and apexHeight", () => {
  const { apex } = buildNailProfile({ length: 200, apexDistance: 80, apexHeight: 5 });
  expect(apex).toEqual({ x: 80, y: -5 });
});

test("raises the apex of a longer nail", () => {
  const shortProfile = buildNailProfile({ length: 140, apexDistance: 80 });
  const longProfile = buildNailProfile({ length: 240, apexDistance: 80 });
  expect(longProfile.apex.y).toBeLessThan(shortProfile.apex.y);
});

test("has its highest point at the apex", () => {
  fc.assert(
    fc.property(geometries, (geometry) => {
      const { path, apex } = buildNailProfile(geometry);
      expect(Math.min(...parsePathPoints(path).map(({ y }) => y))).toBeCloseTo(apex.y, 1);
    }),
    PROPERTY_OPTIONS,
  );
});
