import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { buildPatternPlacements, buildScatterPlacements, placeMotif } from "./placements.ts";

const scatterOptions = { count: 200, denseY: -200, sparseY: 0, maximumRadius: 3, seed: 1 };

test("scales and moves a motif to each placement", () => {
  expect(
    placeMotif("M0 -10L10 0", [
      [5, -50, 20],
      [0, 0, 5],
    ]),
  ).toBe("M5 -70L25 -50M0 -5L5 0");
});

test("rotates a motif clockwise", () => {
  expect(placeMotif("M0 -10", [[0, 0, 10, 90]])).toBe("M10 0");
});

test("a pattern is symmetric about the center line", () => {
  const columns = buildPatternPlacements({ radius: 10, spacing: [30, 20] }, 180).map(([x]) => x);
  expect(columns.reduce((sum, x) => sum + x)).toBe(0);
});

test("a pattern reaches the tip", () => {
  const rows = buildPatternPlacements({ radius: 10, spacing: [30, 20] }, 180).map(([, y]) => y);
  expect(Math.min(...rows)).toBeLessThanOrEqual(-180);
});

test("a scatter repeats for the same seed", () => {
  expect(buildScatterPlacements(scatterOptions)).toEqual(buildScatterPlacements(scatterOptions));
});

test("most flecks fall in the dense half, for any seed", () => {
  const property = fc.property(fc.integer({ min: 0, max: 100 }), (seed) => {
    const flecks = buildScatterPlacements({ ...scatterOptions, seed });
    expect(flecks.filter(([, y]) => y < -100).length).toBeGreaterThan(120);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});
