import { articles } from "@halfmoon/content";
import { buildArticleIndex, searchArticles } from "./articleSearch.ts";

const index = buildArticleIndex(articles);

function searchIds(query) {
  return searchArticles(index, query).map(({ id }) => id);
}

test("ranks every article first for its own title", () => {
  expect(articles.filter(({ id, title }) => searchIds(title)[0] !== id)).toEqual([]);
});

test.each([
  ["an inflection", "lifting", "why-gel-lifts"],
  ["a typo", "insurence", "licensing-and-insurance"],
  ["an unfinished word", "afterc", "aftercare"],
])("matches %s", (_name, query, expectedId) => {
  expect(searchIds(query)).toContain(expectedId);
});

test.each(["", "how is my nail", "*", "constructor"])("returns nothing for %j", (query) => {
  expect(searchIds(query)).toEqual([]);
});
