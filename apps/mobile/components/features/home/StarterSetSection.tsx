import { findArticle, findDesign } from "@halfmoon/content";
import type { StarterSet } from "@halfmoon/engine";
import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { formatCount } from "@/components/ui/formatCount";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { spacing } from "@/theme/tokens";
import { DesignCard } from "../designs/DesignCard";
import { ArticleRow } from "../tips/ArticleRow";

export function StarterSetSection({ starterSet }: { starterSet: StarterSet }): ReactNode {
  const designs = starterSet.designIds.flatMap((id) => findDesign(id) ?? []);
  const articles = starterSet.articleIds.flatMap((id) => findArticle(id) ?? []);
  return (
    <>
      <SectionHeader title="Your starter set" detail={formatCount(designs.length, "design")} />
      <FlatList
        testID="starter-designs"
        horizontal
        data={designs}
        renderItem={({ item }) => <DesignCard design={item} style={styles.designCard} />}
        initialNumToRender={3}
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      />
      <Deferred>
        <SectionHeader title="Tips to start with" detail={formatCount(articles.length, "tip")} />
        <Card variant="list">
          {articles.map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </Card>
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  designCard: { width: 152 },
});
