export { type ArticleIndex, buildArticleIndex, searchArticles } from "./articleSearch.ts";
export { buildSymptomIndex, type SymptomIndex } from "./symptomIndex.ts";
export { searchSymptoms } from "./symptomSearch.ts";
export { MAXIMUM_QUERY_LENGTH } from "./tokenize.ts";
