import { type Article, searchVocabulary } from "@halfmoon/content";
import MiniSearch from "minisearch";
import { stemmer } from "stemmer";
import { splitWords } from "./tokenize.ts";

const MAXIMUM_RESULT_COUNT = 5;
const MINIMUM_PREFIX_LENGTH = 3;
const MINIMUM_FUZZY_LENGTH = 6;
/** Typo matching is the slow part, and a search for a title is short. */
const MAXIMUM_FUZZY_TERM_COUNT = 8;

/** Words in many titles or queries that say nothing about the subject. */
const GENERIC_WORDS =
  "nail nails gel how what when which why for from in on at by with without not no get use make makes stay stays stop need say work";

export interface ArticleIndex {
  articles: readonly Article[];
  titles: MiniSearch<Article>;
}

export function buildArticleIndex(articles: readonly Article[]): ArticleIndex {
  const ignoredWords = new Set([
    ...searchVocabulary.stopWords,
    ...GENERIC_WORDS.split(" "),
    ",",
    ".",
  ]);
  const titles = new MiniSearch<Article>({
    fields: ["title"],
    tokenize: splitWords,
    // The whole word serves prefix matches, and the stem serves inflections.
    processTerm: (word) => (ignoredWords.has(word) ? null : [...new Set([word, stemmer(word)])]),
    searchOptions: {
      prefix: (term, index, terms) =>
        index === terms.length - 1 && term.length >= MINIMUM_PREFIX_LENGTH,
      fuzzy: (term, index) =>
        index < MAXIMUM_FUZZY_TERM_COUNT && term.length >= MINIMUM_FUZZY_LENGTH ? 1 : false,
    },
  });
  titles.addAll(articles);
  return { articles, titles };
}

/** Returns up to five articles whose title shares a word with `query`, best first. */
export function searchArticles({ articles, titles }: ArticleIndex, query: string): Article[] {
  return titles
    .search(query)
    .slice(0, MAXIMUM_RESULT_COUNT)
    .flatMap((result) => articles.filter(({ id }) => id === result.id));
}
