import { brushDrills } from "@halfmoon/content";
import { getGuideDots, getIdealPaths } from "./idealPaths.ts";
import { getDrill } from "./test/strokes.ts";

const symmetricDrills = brushDrills.filter(
  ({ kind }) => kind === "arch" || kind === "mirroredMotif",
);

test.each(symmetricDrills)("$id read backward is its own mirror image", (drill) => {
  const points = getIdealPaths(drill).flat();
  const mirrored = points.map(({ x, y }) => ({ x: expect.closeTo(-x), y: expect.closeTo(y) }));
  expect(points).toEqual(mirrored.reverse());
});

test("the guide dots of the V tip include its point", () => {
  expect(getGuideDots(getDrill("v-tip"))).toContainEqual({ x: 0, y: -152 });
});

test("a row of dots has guide dots only at its two ends", () => {
  expect(getGuideDots(getDrill("even-dots"))).toEqual([
    { x: 0, y: -26 },
    { x: 0, y: -146 },
  ]);
});
