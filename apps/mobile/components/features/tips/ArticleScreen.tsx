import { type Article, getArticlesInCategory } from "@halfmoon/content";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { Card } from "@/components/ui/Card";
import { Deferred } from "@/components/ui/Deferred";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { ArticleBody } from "./ArticleBody";
import { ArticleFigure } from "./ArticleFigure";
import { ArticleRow } from "./ArticleRow";
import { CATEGORY_PRESENTATIONS } from "./categories";
import { MedicalDisclaimer } from "./MedicalDisclaimer";
import { PracticeRow } from "./PracticeRow";

export function ArticleScreen({ article }: { article: Article }): ReactNode {
  const { name, tone } = CATEGORY_PRESENTATIONS[article.category];
  const categoryArticles = getArticlesInCategory(article.category);
  const nextArticle = categoryArticles[categoryArticles.indexOf(article) + 1];
  return (
    <Screen header={<StackHeader />}>
      <View style={styles.titleBlock}>
        <Text variant="eyebrow" color={tone}>
          {article.isSafety ? `${name} · Safety` : name}
        </Text>
        <Text variant="title" role="heading">
          {article.title}
        </Text>
        <Text color="textSecondary">{article.summary}</Text>
      </View>
      {article.picture && <ArticleFigure picture={article.picture} />}
      {article.isSafety && <MedicalDisclaimer />}
      <View style={styles.body}>
        <ArticleBody markdown={article.bodyMarkdown} />
      </View>
      <Deferred>
        <SectionHeader title="Practice it" />
        <Card variant="list">
          <PracticeRow practice={article.practice} />
        </Card>
        {nextArticle && (
          <>
            <SectionHeader title="Read next" />
            <Card variant="list">
              <ArticleRow article={nextArticle} />
            </Card>
          </>
        )}
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleBlock: { gap: spacing.xs, marginBottom: spacing.xs },
  body: { marginVertical: spacing.sm },
});
