import articlesData from "../data/articles.json" with { type: "json" };
import type { Article } from "./schemas/article.ts";

export type { Article };

export const articles = articlesData as Article[];
