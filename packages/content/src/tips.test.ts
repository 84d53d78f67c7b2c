import { findDesign } from "./designs.ts";
import { articleSchema } from "./schemas/article.ts";
import { searchVocabularySchema, symptomSchema } from "./schemas/symptom.ts";
import { findTask } from "./tasks.ts";
import {
  articles,
  findArticle,
  getArticlesInCategory,
  searchVocabulary,
  symptoms,
} from "./tips.ts";

function listIds(items) {
  return items.map(({ id }) => id);
}

describe("articles", () => {
  test("match the schema", () => {
    expect(articleSchema.array().parse(articles)).toHaveLength(40);
  });

  test.each(["id", "title"])("have a unique %s", (field) => {
    expect(new Set(articles.map((article) => article[field])).size).toBe(articles.length);
  });

  test.each(articleSchema.shape.category.options)("the category %s has at least 6", (category) => {
    expect(getArticlesInCategory(category).length).toBeGreaterThanOrEqual(6);
  });

  test("have 150 to 300 words", () => {
    const outliers = articles.filter(({ bodyMarkdown }) => {
      const wordCount = bodyMarkdown.split(/\s+/).filter((word) => /[a-z]/i.test(word)).length;
      return wordCount < 150 || wordCount > 300;
    });
    expect(listIds(outliers)).toEqual([]);
  });

  test("use only the Markdown that the reader styles", () => {
    const unsupportedSyntax = /^(# |###|>| +[-\d])|[`_[|]|(?<!\*)\*(?!\*)/m;
    const outliers = articles.filter(({ bodyMarkdown }) => unsupportedSyntax.test(bodyMarkdown));
    expect(listIds(outliers)).toEqual([]);
  });

  test("link to an existing task or design", () => {
    const outliers = articles.filter(
      ({ practice: { type, id } }) => !(type === "task" ? findTask(id) : findDesign(id)),
    );
    expect(listIds(outliers)).toEqual([]);
  });

  test("picture only existing designs", () => {
    const outliers = articles.filter(
      ({ picture }) => picture?.kind === "design" && !findDesign(picture.designId),
    );
    expect(listIds(outliers)).toEqual([]);
  });
});

describe("symptoms", () => {
  test("match the schema", () => {
    expect(symptomSchema.array().parse(symptoms)).toHaveLength(36);
  });

  test("link to existing articles", () => {
    expect(listIds(symptoms.filter(({ articleIds }) => !articleIds.every(findArticle)))).toEqual(
      [],
    );
  });

  test("have help exactly when they are a health risk", () => {
    const outliers = symptoms.filter(({ isHealthRisk, help }) => isHealthRisk !== Boolean(help));
    expect(listIds(outliers)).toEqual([]);
  });

  test("lead with a safety article when they are a health risk", () => {
    const outliers = symptoms.filter(
      ({ isHealthRisk, articleIds }) => isHealthRisk && !findArticle(articleIds[0]).isSafety,
    );
    expect(listIds(outliers)).toEqual([]);
  });
});

describe("search vocabulary", () => {
  const { stopWords, spellingVariants, synonymGroups } = searchVocabulary;
  const keywordWords = [
    ...Object.values(synonymGroups),
    ...symptoms.flatMap(({ strongKeywords, keywords, weakKeywords, exclusions }) => [
      strongKeywords,
      keywords,
      weakKeywords,
      exclusions,
    ]),
  ]
    .flat()
    .flatMap((keyword) => keyword.split(/[ +|]+/));

  test("matches the schema", () => {
    expect(searchVocabularySchema.safeParse(searchVocabulary).error).toBeUndefined();
  });

  test("defines every group that a keyword uses", () => {
    const groupNames = keywordWords.filter((word) => word.startsWith("#"));
    expect(groupNames.filter((name) => !(name in synonymGroups))).toEqual([]);
  });

  test("has no keyword with a stop word or spelling variant, which could never match", () => {
    const removedWords = new Set([...stopWords, ...Object.values(spellingVariants).flat()]);
    expect(keywordWords.filter((word) => removedWords.has(word))).toEqual([]);
  });
});
