import articlesData from "../data/articles.json" with { type: "json" };
import searchVocabularyData from "../data/searchVocabulary.json" with { type: "json" };
import symptomsData from "../data/symptoms.json" with { type: "json" };
import type { Article, ArticleCategory, ArticlePicture } from "./schemas/article.ts";
import type { SearchVocabulary, Symptom, Urgency } from "./schemas/symptom.ts";

export type { Article, ArticleCategory, ArticlePicture, Symptom, Urgency };

/** In reading order within each category. */
export const articles = articlesData as Article[];
export const symptoms = symptomsData as Symptom[];
export const searchVocabulary: SearchVocabulary = searchVocabularyData;

export function findArticle(articleId: string): Article | undefined {
  return articles.find(({ id }) => id === articleId);
}

export function getArticlesInCategory(category: ArticleCategory): Article[] {
  return articles.filter((article) => article.category === category);
}
