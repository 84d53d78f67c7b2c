import { brushDrills } from "./brushDrills.ts";
import { brushDrillSchema } from "./schemas/brushDrill.ts";
import { articles } from "./tips.ts";

test.each(brushDrills)("$id matches the schema", (drill) => {
  expect(brushDrillSchema.safeParse(drill).error).toBeUndefined();
});

test("has 12 drills with distinct ids", () => {
  expect(new Set(brushDrills.map(({ id }) => id)).size).toBe(12);
});

test.each(brushDrills)("$id links to an existing article", ({ articleId }) => {
  expect(articles.map(({ id }) => id)).toContain(articleId);
});
