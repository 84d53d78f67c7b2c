import articlesData from "../data/articles.json" with { type: "json" };
import type { Article, ArticleCategory } from "./schemas/article.ts";

export type { Article, ArticleCategory };

/** In reading order within each category. */
export const articles = articlesData as Article[];

export function findArticle(articleId: string): Article | undefined {
  return articles.find(({ id }) => id === articleId);
}

export function getArticlesInCategory(category: ArticleCategory): Article[] {
  return articles.filter((article) => article.category === category);
}
