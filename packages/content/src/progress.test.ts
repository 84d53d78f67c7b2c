import { badges, selfCheckItems } from "./progress.ts";
import { badgeSchema, selfCheckItemSchema } from "./schemas/progress.ts";
import { articles } from "./tips.ts";

test("the badges match the schema", () => {
  expect(badgeSchema.array().length(12).safeParse(badges).error).toBeUndefined();
});

test("every badge id has one badge", () => {
  expect(badges.map(({ id }) => id)).toEqual(badgeSchema.shape.id.options);
});

test("the self-check items match the schema", () => {
  expect(selfCheckItemSchema.array().length(12).safeParse(selfCheckItems).error).toBeUndefined();
});

test("every self-check item has its own id", () => {
  expect(new Set(selfCheckItems.map(({ id }) => id)).size).toBe(selfCheckItems.length);
});

test.each(selfCheckItems)("the self-check item $id links to an article", ({ articleId }) => {
  expect(articles.map(({ id }) => id)).toContain(articleId);
});
