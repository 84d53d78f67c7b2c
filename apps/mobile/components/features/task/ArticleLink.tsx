import { findArticle } from "@halfmoon/content";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radius, spacing } from "@/theme/tokens";
import { createThemedStyles, useStyles } from "@/theme/useTheme";

export function ArticleLink({ articleId }: { articleId: string }): ReactNode {
  const styles = useStyles(themedStyles);
  const article = findArticle(articleId);
  if (!article) return null;

  const label = `Read: ${article.title}`;
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => router.navigate(`/article/${article.id}`)}
      style={styles.link}
    >
      <Icon name="bulb-outline" size={20} />
      <Text variant="secondaryStrong" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
