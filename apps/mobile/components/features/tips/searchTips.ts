import { type Article, articles, type Symptom, symptoms } from "@halfmoon/content";
import {
  type ArticleIndex,
  buildArticleIndex,
  buildSymptomIndex,
  type SymptomIndex,
  searchArticles,
  searchSymptoms,
} from "@halfmoon/engine";

export interface TipResults {
  symptoms: Symptom[];
  articles: Article[];
}

let symptomIndex: SymptomIndex | undefined;
let articleIndex: ArticleIndex | undefined;

/** Builds both indexes on the first call, which keeps that work out of the launch. */
export function searchTips(query: string): TipResults {
  symptomIndex ??= buildSymptomIndex(symptoms);
  articleIndex ??= buildArticleIndex(articles);
  return {
    symptoms: searchSymptoms(symptomIndex, query),
    articles: searchArticles(articleIndex, query),
  };
}
