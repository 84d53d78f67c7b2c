import { mistakeTasks } from "@halfmoon/content";
import fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../test/propertyOptions.ts";
import { calculateMistakeScore } from "./mistakeScore.ts";

const task = { flawZone: { x: 10, y: -20, r: 5 } };

test("scores 100 on the edge of the zone", () => {
  expect(calculateMistakeScore(task, { x: 13, y: -16 })).toBe(100);
});

test("scores 0 in a corner of the zone's bounding box", () => {
  expect(calculateMistakeScore(task, { x: 14, y: -16 })).toBe(0);
});

test("depends on the distance from the zone's center, in any direction", () => {
  const angles = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });
  const distances = fc.integer({ min: 0, max: 12 }).map((distance) => distance + 0.5);
  fc.assert(
    fc.property(angles, distances, (angle, distance) => {
      const point = { x: 10 + distance * Math.cos(angle), y: -20 + distance * Math.sin(angle) };
      expect(calculateMistakeScore(task, point)).toBe(distance < 5 ? 100 : 0);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(mistakeTasks)("$id scores only the region that `area` names", (mistakeTask) => {
  const scoringRegions = mistakeTask.regions.filter(
    ({ point }) => calculateMistakeScore(mistakeTask, point) === 100,
  );
  expect(scoringRegions.map(({ name }) => name)).toEqual([mistakeTask.area]);
});
