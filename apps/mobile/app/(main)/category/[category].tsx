import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CategoryScreen } from "@/components/features/tips/CategoryScreen";
import { CATEGORIES } from "@/components/features/tips/categories";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";

export default function CategoryRoute(): ReactNode {
  const params = useLocalSearchParams<{ category: string }>();
  const category = CATEGORIES.find((name) => name === params.category);
  return category ? <CategoryScreen category={category} /> : <NotFoundScreen />;
}
