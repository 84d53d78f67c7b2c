import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Markdown, { type ASTNode, type RenderRules } from "react-native-markdown-display";
import { Strong, Text } from "@/components/ui/Text";
import { spacing } from "@/theme/tokens";
import { MarkedItem } from "./MarkedItem";

function renderList(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <View key={node.key} style={styles.list}>
      {children}
    </View>
  );
}

/** Every element is drawn with the app's primitives, which bring the fonts and the theme. */
const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <Text key={node.key} variant="subheading" role="heading" style={styles.heading}>
      {children}
    </Text>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children, [parent]) =>
    parent?.type === "heading2" ? (
      children
    ) : (
      <Text key={node.key} style={styles.paragraph}>
        {children}
      </Text>
    ),
  text: (node) => node.content,
  strong: (node, children) => <Strong key={node.key}>{children}</Strong>,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [parent]) => (
    <MarkedItem
      key={node.key}
      number={parent?.type === "ordered_list" ? node.index + 1 : undefined}
    >
      {children}
    </MarkedItem>
  ),
};

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  return <Markdown rules={RENDER_RULES}>{markdown}</Markdown>;
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  heading: { marginTop: spacing.md },
  paragraph: { lineHeight: 24 },
  list: { gap: spacing.sm },
});
