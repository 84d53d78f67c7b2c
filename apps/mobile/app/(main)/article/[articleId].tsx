import { findArticle } from "@halfmoon/content";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ArticleScreen } from "@/components/features/tips/ArticleScreen";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function ArticleRoute(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const article = findArticle(articleId);
  return article ? <ArticleScreen key={article.id} article={article} /> : <NotFoundScreen />;
}
