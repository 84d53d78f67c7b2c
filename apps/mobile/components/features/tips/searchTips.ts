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

interface SearchIndexes {
  symptomIndex: SymptomIndex;
  articleIndex: ArticleIndex;
}

let indexes: SearchIndexes | undefined;

/** Builds the indexes on the first call, which keeps that work out of the launch. */
export function loadSearchIndexes(): SearchIndexes {
  indexes ??= {
    symptomIndex: buildSymptomIndex(symptoms),
    articleIndex: buildArticleIndex(articles),
  };
  return indexes;
}

export function searchTips(query: string): TipResults {
  const { symptomIndex, articleIndex } = loadSearchIndexes();
  return {
    symptoms: searchSymptoms(symptomIndex, query),
    articles: searchArticles(articleIndex, query),
  };
}
