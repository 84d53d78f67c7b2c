import { type ArticleCategory, articles, getArticlesInCategory } from "@halfmoon/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CategoryPicture } from "@/components/drawing/tips/CategoryPicture";
import { TouchableCard } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { formatCount } from "@/components/ui/formatCount";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { CATEGORIES, CATEGORY_PRESENTATIONS } from "./categories";

function CategoryCard({ category }: { category: ArticleCategory }): ReactNode {
  const { colors } = useTheme();
  const { name, tone } = CATEGORY_PRESENTATIONS[category];
  const countText = formatCount(getArticlesInCategory(category).length, "article");
  return (
    <TouchableCard
      label={`${name}, ${countText}`}
      onPress={() => router.navigate(`/category/${category}`)}
      style={styles.card}
    >
      <View style={[styles.picture, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Deferred>
          <CategoryPicture category={category} />
        </Deferred>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary" color="textSecondary">
          {countText}
        </Text>
      </View>
    </TouchableCard>
  );
}

export function CategoryGrid(): ReactNode {
  return (
    <>
      <SectionHeader title="Browse by topic" detail={formatCount(articles.length, "article")} />
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <CategoryCard key={category} category={category} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  card: { flexBasis: "40%", flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
  picture: { aspectRatio: 1.8 },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
